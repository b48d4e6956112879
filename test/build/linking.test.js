import { readdirSync } from 'node:fs';
import path from 'node:path';
import { readText, ROOT, runExpo } from './tools';

const resolve = (platform) => JSON.parse(runExpo('autolinking', ['resolve', '-jp', platform]));
const linked = { apple: resolve('apple'), android: resolve('android') };
const timelapseIn = ({ modules }) => modules.find(({ packageName }) => packageName === 'timelapse');

test('links the capture module on iOS', () => {
  expect(timelapseIn(linked.apple)).toMatchObject({
    pods: [{ podName: 'Timelapse' }],
    modules: [{ class: 'TimelapseModule' }],
    debugOnly: false,
  });
});

test('links the capture module on Android, by a class that exists', () => {
  const [{ sourceDir, modules }] = timelapseIn(linked.android).projects;
  const [, inPackage, name] = /(.*)\.(\w+)/.exec(modules[0].classifier);
  const source = readText(sourceDir, 'src/main/java', ...inPackage.split('.'), `${name}.kt`);
  expect(source).toContain(`package ${inPackage}`);
  expect(source).toContain(`class ${name} : Module()`);
});

test.each(Object.keys(linked))('links no update, push or tracking client on %s', (platform) => {
  const names = linked[platform].modules.map(({ packageName }) => packageName);
  const online = /updates$|eas-client|insights|notifications|tracking|firebase/;
  expect(names.filter((name) => online.test(name))).toEqual([]);
});

test('builds the camera from source on Android, where the prebuilt one brings ML Kit', () => {
  expect(linked.android.configuration.buildFromSource).toContain('expo-camera');
});

/** Each hunk of a patch, with the text that it looks for and the text that it leaves. */
function hunksOf(patch) {
  const [, ...files] = patch.split(/^diff .+\n/m);
  return files.flatMap((text) => {
    const [head, ...hunks] = text.split(/^@@.+\n/m);
    const without = (lines, hunk) => hunk.replace(lines, '').replace(/^./gm, '');
    return hunks.map((hunk) => ({
      file: /^\+\+\+ b\/(.+)/m.exec(head)[1],
      before: without(/^\+.*\n/gm, hunk),
      after: without(/^-.*\n/gm, hunk),
    }));
  });
}

describe.each(readdirSync(path.join(ROOT, 'patches')))('%s', (name) => {
  test.each(hunksOf(readText(ROOT, 'patches', name)))(
    'changes $file once, however often npm installs',
    ({ file, before, after }) => {
      expect(readText(ROOT, file)).toContain(after);
      expect(readText(ROOT, file)).not.toContain(before);
    },
  );

  test('is compiled on iOS', () => {
    expect(linked.apple.configuration.buildFromSource).toContain(name.split('+')[0]);
  });
});
