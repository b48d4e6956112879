import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Puts bytes in a file for as long as `read(path)` takes, for tools that only read files. */
export function withTempFile(bytes, read) {
  const folder = mkdtempSync(join(tmpdir(), 'deskreel-'));
  try {
    writeFileSync(join(folder, 'media'), bytes);
    return read(join(folder, 'media'));
  } finally {
    rmSync(folder, { recursive: true });
  }
}
