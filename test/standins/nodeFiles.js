import { constants } from 'node:fs';
import { mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** The part of the files service that the capture module uses, on a real folder. */
export function createNodeFiles(root) {
  async function prepare(path) {
    await mkdir(dirname(join(root, path)), { recursive: true });
    return join(root, path);
  }

  return {
    async open(path) {
      const handle = await open(await prepare(path), constants.O_RDWR | constants.O_CREAT);
      return {
        size: async () => (await handle.stat()).size,
        async read(offset, length) {
          const { buffer, bytesRead } = await handle.read(
            new Uint8Array(length),
            0,
            length,
            offset,
          );
          return buffer.subarray(0, bytesRead);
        },
        write: (offset, bytes) => handle.write(bytes, 0, bytes.length, offset),
        close: () => handle.close(),
      };
    },
    size: (path) =>
      stat(join(root, path)).then(
        ({ size }) => size,
        () => null,
      ),
    remove: (path) => rm(join(root, path), { force: true }),
    writeAll: async (path, content) => writeFile(await prepare(path), content),
  };
}
