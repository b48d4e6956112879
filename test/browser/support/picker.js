/** Presses the button `name` and answers the file picker with `content`, as text or bytes. */
export async function pickFile(page, name, content, fileName = 'study log.csv') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name, exact: true }).click(),
  ]);
  await chooser.setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(content) });
}
