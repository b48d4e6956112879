import { useCallback } from 'react';
import { useLoaded } from './loaded';
import { useServices } from './services';

/** A stored file's URI: null when there is no such file, and undefined until that is known. */
export function useFileUri(path) {
  const { files } = useServices();
  const found = useLoaded(
    useCallback(
      async () => path && { path, uri: await files.uri(path).catch(() => null) },
      [files, path],
    ),
  );
  if (!path) return null;
  // A list reuses its rows, so the last answer may be about another file.
  return found?.path === path ? found.uri : undefined;
}
