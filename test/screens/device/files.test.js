import { isIos, phone } from '../nativeSide';

import { Directory, File, Paths } from 'expo-file-system';
import { files } from '../../../services/device/files';

const COPY = 'safety/copy.json';

const textAt = async (path) => new TextDecoder().decode(await files.readAll(path));

function inCache(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  return file;
}

/** Starts `writeAll`, and freezes it in its nth move, once that has deleted its destination. */
function killInMove(nth, text) {
  const { move } = File.prototype;
  let moves = 0;
  return new Promise((killed) => {
    const spy = jest.spyOn(File.prototype, 'move').mockImplementation(function (to, options) {
      if ((moves += 1) < nth) return move.call(this, to, options);
      if (to.exists) to.delete();
      spy.mockRestore();
      return new Promise(() => killed());
    });
    files.writeAll(COPY, text);
  });
}

beforeEach(() => {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
  phone.outOfBackup.clear();
});

test('writes and reads at any offset, and keeps what is there when opened again', async () => {
  const first = await files.open('videos/a.mp4');
  await first.write(0, Uint8Array.of(1, 2, 3, 4));
  await first.close();

  const again = await files.open('videos/a.mp4');
  await again.write(3, Uint8Array.of(8, 9));
  expect(await again.size()).toBe(5);
  expect([...(await again.read(1, 99))]).toEqual([2, 3, 8, 9]);
  expect(await files.list('videos')).toEqual([{ path: 'videos/a.mp4', bytes: 5 }]);
});

test('takes a missing file or folder calmly', async () => {
  const gone = 'videos/gone.mp4';
  const answers = [files.size(gone), files.uri(gone), files.readAll(gone), files.list('videos')];
  expect(await Promise.all(answers)).toEqual([null, null, null, []]);
  await expect(files.remove(gone)).resolves.toBeUndefined();
  await expect(files.discard(`${Paths.cache.uri}gone.jpg`)).resolves.toBeUndefined();
});

test('replaces a file with a shorter one, and leaves nothing beside it', async () => {
  await files.writeAll(COPY, 'a long first copy');
  await files.writeAll(COPY, '수학');
  expect(await textAt(COPY)).toBe('수학');
  expect(await files.list('safety')).toEqual([{ path: COPY, bytes: 6 }]);
});

test.each([
  [1, 'old'],
  [2, 'new'],
])('killed in move %i of replacing a file, it still reads the %s one', async (nth, kept) => {
  await files.writeAll(COPY, 'old');
  await killInMove(nth, 'new');
  expect(await textAt(COPY)).toBe(kept);

  await killInMove(1, 'newer');
  expect(await textAt(COPY)).toBe(kept);

  await files.remove(COPY);
  expect(await files.list('safety')).toEqual([]);
});

test('keeps the old file, and no half of the new one, when the disk is full', async () => {
  await files.writeAll(COPY, 'old');
  const writeBytes = () => {
    throw new Error('No space left on device');
  };
  jest.spyOn(File.prototype, 'open').mockReturnValueOnce({ writeBytes, close() {} });
  await expect(files.writeAll(COPY, 'newer')).rejects.toThrow('No space');
  expect(await files.list('safety')).toEqual([{ path: COPY, bytes: 3 }]);
});

test('marks every folder that it writes to as not for iCloud', async () => {
  await files.open('videos/a.mp4');
  await files.writeAll(COPY, '{}');
  const folders = ['videos', 'safety'].map((name) => new Directory(Paths.document, name).uri);
  expect([...phone.outOfBackup]).toEqual(isIos ? folders : []);
});

test('sweeps leftover stills and copies, and nothing else', async () => {
  const left = ['Camera/1.jpg', 'Share/Maths.mp4', 'DocumentPicker/2.csv'].map(inCache);
  const font = inCache('Inter.ttf');
  await files.writeAll('videos/unnamed.mp4', 'clip');
  await files.sweep();
  expect(left.filter(({ exists }) => exists)).toEqual([]);
  expect([font.exists, await files.size('videos/unnamed.mp4')]).toEqual([true, 4]);
});
