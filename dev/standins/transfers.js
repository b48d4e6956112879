function download(content, { name, mimeType }) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** The share sheet, as a download. */
export const createDownloads = (files) => ({
  async shareFile(path, options) {
    const bytes = await files.readAll(path);
    if (!bytes) throw new Error(`No file at ${path}`);
    download(bytes, options);
  },
  shareText: async (text, options) => download(text, options),
});

/** The document picker, as a file input. */
export const picker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        const [file] = input.files;
        const bytes = async (most) => new Uint8Array(await file.slice(0, most).arrayBuffer());
        resolve(file ? { name: file.name, size: file.size, bytes } : null);
        input.remove();
      };
      document.body.append(input);
      input.click();
    }),
};
