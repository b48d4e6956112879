// The disk behind dev/standins/files.js: the browser's private file system (OPFS). Only a worker
// may write into a file in place; a page would copy the whole clip for every frame.
// No file stays open between requests, so a reload or a second tab never meets a lock.

const SCRATCH = 'scratch';

async function folderOf(names, create) {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function placeOf(path, create = false) {
  const names = path.split('/');
  const name = names.pop();
  return { folder: await folderOf(names, create), name };
}

async function entryOf(path, create = false) {
  const { folder, name } = await placeOf(path, create);
  return folder.getFileHandle(name, { create });
}

async function withAccess(path, action) {
  const access = await (await entryOf(path, true)).createSyncAccessHandle();
  try {
    return action(access);
  } finally {
    access.close();
  }
}

function writeAt(access, at, bytes) {
  if (access.write(bytes, { at }) !== bytes.length) throw new Error('The write was cut short.');
}

const whenMissing = (fallback) => (error) => {
  if (error.name !== 'NotFoundError') throw error;
  return fallback;
};

async function list(path) {
  const found = [];
  for await (const entry of (await folderOf(path.split('/'), false)).values()) {
    if (entry.kind !== 'file') continue;
    found.push({ path: `${path}/${entry.name}`, bytes: (await entry.getFile()).size });
  }
  return found;
}

const requests = {
  create: (path) => entryOf(path, true).then(() => {}),
  snapshot: (path) =>
    entryOf(path)
      .then((entry) => entry.getFile())
      .catch(whenMissing(null)),
  list: (path) => list(path).catch(whenMissing([])),
  remove: (path) =>
    placeOf(path)
      .then(({ folder, name }) => folder.removeEntry(name))
      .catch(whenMissing()),
  async read(path, start, end) {
    const file = await requests.snapshot(path);
    return file && new Uint8Array(await file.slice(start, end).arrayBuffer());
  },
  write: (path, offset, bytes) => withAccess(path, (access) => writeAt(access, offset, bytes)),
  async replace(path, bytes) {
    await withAccess(SCRATCH, (access) => {
      access.truncate(0);
      writeAt(access, 0, bytes);
    });
    const { folder, name } = await placeOf(path, true);
    await (await entryOf(SCRATCH)).move(folder, name);
  },
};

self.onmessage = ({ data: { id, request, args } }) =>
  // The lock runs requests one at a time and in order, across tabs too.
  navigator.locks
    .request('files', () => requests[request](...args))
    .then(
      (result) => self.postMessage({ id, result }),
      (error) => self.postMessage({ id, error }),
    );
