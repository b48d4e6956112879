import { useEffect, useState } from 'react';

/**
 * The result of `load`, a memoised async function: undefined until it first arrives, and null if
 * it fails. When `load` changes, the last result stays until the next one, so nothing flickers.
 */
export function useLoaded(load) {
  const [result, setResult] = useState();
  useEffect(() => {
    let wanted = true;
    load()
      .catch(() => null)
      .then((value) => wanted && setResult(value));
    return () => {
      wanted = false;
    };
  }, [load]);
  return result;
}
