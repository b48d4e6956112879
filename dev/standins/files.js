const ROOMY = 64e9;
const MIME_TYPES = { mp4: 'video/mp4', jpg: 'image/jpeg', json: 'application/json' };

/** Gives `ask(request, ...args)`, which resolves with the worker's answer. */
function connect(worker) {
  const waiting = new Map();
  let nextId = 0;
  worker.onmessage = ({ data: { id, result, error } }) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (error) reject(error);
    else resolve(result);
  };
  return (request, ...args) =>
    new Promise((resolve, reject) => {
      waiting.set(nextId, { resolve, reject });
      worker.postMessage({ id: nextId++, request, args });
    });
}

/** The files service in a browser. What it stores survives a reload, and a killed browser. */
export function createBrowserFiles() {
  const ask = connect(new Worker('/filesWorker.js'));
  const urls = new Map();
  let freeBytes = ROOMY;

  const size = async (path) => (await ask('snapshot', path))?.size ?? null;

  /** An object URL stops working once its file changes, so a change retires it. */
  async function change(request, path, ...args) {
    try {
      await ask(request, path, ...args);
    } finally {
      if (urls.has(path)) URL.revokeObjectURL(urls.get(path));
      urls.delete(path);
    }
  }

  const diskFull = () => new Error('No space left on device.');

  return {
    async open(path) {
      await ask('create', path);
      return {
        size: () => size(path),
        read: (offset, length) => ask('read', path, offset, offset + length),
        async write(offset, bytes) {
          if (freeBytes <= 0 && offset + bytes.length > (await size(path))) throw diskFull();
          await change('write', path, offset, bytes);
        },
        close: async () => {},
      };
    },
    size,
    list: (folder) => ask('list', folder),
    remove: (path) => change('remove', path),
    readAll: (path) => ask('read', path),
    async writeAll(path, content) {
      if (freeBytes <= 0) throw diskFull();
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      await change('replace', path, bytes);
    },
    async uri(path) {
      const file = await ask('snapshot', path);
      if (!file) return null;
      if (!urls.has(path)) {
        const type = MIME_TYPES[path.split('.').pop()];
        urls.set(path, URL.createObjectURL(new Blob([file], { type })));
      }
      return urls.get(path);
    },
    discard: async (stillUri) => {
      if (stillUri.startsWith('blob:')) URL.revokeObjectURL(stillUri);
    },
    // Stills and shared copies live in the page's memory here, so none outlasts it.
    sweep: async () => {},
    freeBytes: async () => freeBytes,

    /** Free storage from now on. At 0, a write that would grow a file fails. */
    setFreeBytes(bytes) {
      freeBytes = bytes;
    },
  };
}
