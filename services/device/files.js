import { Directory, File, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import { excludeFromBackup } from '../../modules/timelapse/native';

export const SHARE_FOLDER = 'Share';

// In the cache. expo-camera and expo-document-picker name the first two, and never empty them.
const LEFTOVER_FOLDERS = ['Camera', 'DocumentPicker', SHARE_FOLDER];

// expo-file-system replaces a file by deleting it and then moving the new one in, and a kill can
// fall between the two. So a draft is first renamed to say that it is whole, and can be read there.
const draftOf = (path) => `${path}.draft`;
const successorOf = (path) => `${path}.next`;

const fileAt = (path) => new File(Paths.document, path);

function deleteIfThere(entry) {
  if (entry.exists) entry.delete();
}

function openHandle(path) {
  const file = fileAt(path);
  if (!file.exists) {
    file.create({ intermediates: true });
    excludeFromBackup(file.parentDirectory.uri);
  }
  return file.open();
}

// On Android, File.write can stop short on a full disk without an error. A handle throws.
function writeNew(path, bytes) {
  deleteIfThere(fileAt(path));
  const handle = openHandle(path);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

const move = (from, to) => fileAt(from).move(fileAt(to), { overwrite: true });

/** The app's private files, by paths relative to the documents folder, which iOS moves at updates. */
export const files = {
  /** Opens a file for reading and writing at any offset. It creates the file and its folders. */
  async open(path) {
    const handle = openHandle(path);
    return {
      size: async () => handle.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      async write(offset, bytes) {
        handle.offset = offset;
        handle.writeBytes(bytes);
      },
      close: async () => handle.close(),
    };
  },

  /** `size`, `uri` and `readAll` resolve to null for a missing file. */
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },

  async uri(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },

  async readAll(path) {
    const file = [path, successorOf(path)].map(fileAt).find(({ exists }) => exists);
    return file ? file.bytes() : null;
  },

  /** Replaces a file with bytes or text. After a kill, `readAll` gives the old or the new, whole. */
  async writeAll(path, content) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    try {
      writeNew(draftOf(path), bytes);
      if (fileAt(path).exists) {
        await move(draftOf(path), successorOf(path));
        await move(successorOf(path), path);
      } else {
        await move(draftOf(path), path);
        deleteIfThere(fileAt(successorOf(path)));
      }
    } finally {
      deleteIfThere(fileAt(draftOf(path)));
    }
  },

  /** Resolves to `[{ path, bytes }]`. */
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    if (!directory.exists) return [];
    return directory.list().map(({ name, size }) => ({ path: `${folder}/${name}`, bytes: size }));
  },

  async remove(path) {
    [draftOf(path), successorOf(path), path].map(fileAt).forEach(deleteIfThere);
  },

  discard: async (stillUri) => deleteIfThere(new File(stillUri)),

  /** Deletes the stills, and the shared and picked copies, that earlier runs left behind. */
  async sweep() {
    for (const name of LEFTOVER_FOLDERS) deleteIfThere(new Directory(Paths.cache, name));
  },

  // Unlike Paths.availableDiskSpace, this counts what iOS would purge to make room.
  freeBytes: () => getFreeDiskStorageAsync(),
};
