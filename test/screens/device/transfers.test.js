import { phone } from '../nativeSide';

import { File, Paths } from 'expo-file-system';
import { files } from '../../../services/device/files';
import { picker } from '../../../services/device/picker';
import { sharing } from '../../../services/device/sharing';

const CLIP = 'videos/a.mp4';
const AS_VIDEO = { name: 'Maths.mp4', mimeType: 'video/mp4' };

const shared = () => new File(phone.shareSheet.mock.lastCall[0]);

beforeEach(async () => {
  phone.shareSheet.mockClear();
  await files.writeAll(CLIP, 'frames');
});

test.each(['Maths.mp4', '수학 [2] ^ 100% #1.mp4'])('shares a clip as %s', async (name) => {
  await sharing.shareFile(CLIP, { ...AS_VIDEO, name });
  const strictUri = expect.stringMatching(/^file:[\w/%.]+$/);
  expect(phone.shareSheet).toHaveBeenCalledWith(strictUri, { mimeType: 'video/mp4' });
  expect([shared().name, await shared().text()]).toEqual([name, 'frames']);

  await files.sweep();
  expect([shared().exists, await files.size(CLIP)]).toEqual([false, 6]);
});

test('shares the newest text when a name is used again', async () => {
  const asCsv = { name: 'Sessions.csv', mimeType: 'text/csv' };
  await sharing.shareText('a longer export', asCsv);
  await sharing.shareText('Français', asCsv);
  expect([shared().name, await shared().text()]).toEqual(['Sessions.csv', 'Français']);
});

test('opens one sheet on a double tap', async () => {
  await Promise.all([sharing.shareFile(CLIP, AS_VIDEO), sharing.shareFile(CLIP, AS_VIDEO)]);
  expect(phone.shareSheet).toHaveBeenCalledTimes(1);
});

test('shares the clip itself when the phone is too full for a copy', async () => {
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left on device'));
  await sharing.shareFile(CLIP, AS_VIDEO);
  expect(shared().uri).toBe(await files.uri(CLIP));
});

test('rejects for a missing clip, and can share again afterwards', async () => {
  await expect(sharing.shareFile('videos/gone.mp4', AS_VIDEO)).rejects.toThrow();
  await sharing.shareFile(CLIP, AS_VIDEO);
  expect(phone.shareSheet).toHaveBeenCalledTimes(1);
});

test('reads a picked file whole, or only its start', async () => {
  const copy = new File(Paths.cache, 'f3a9.csv');
  copy.write(Uint8Array.of(1, 2, 3));
  phone.documentPicker.mockResolvedValue({ assets: [{ name: 'Hours.csv', uri: copy.uri }] });
  const picked = await picker.pickFile();
  expect(picked).toMatchObject({ name: 'Hours.csv', size: 3 });
  expect([...(await picked.bytes(2))]).toEqual([1, 2]);
  expect([...(await picked.bytes())]).toEqual([1, 2, 3]);
});

test('gives null when the student picks nothing', async () => {
  phone.documentPicker.mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.pickFile()).toBeNull();
});
