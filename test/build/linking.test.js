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

test.each(readdirSync(path.join(ROOT, 'patches')))('applies %s, and compiles it on iOS', (name) => {
  const patch = readText(ROOT, 'patches', name);
  const source = readText(ROOT, /^\+\+\+ b\/(.+)/m.exec(patch)[1]);
  for (const added of patch.match(/(?<=^\+) .+/gm)) expect(source).toContain(added);
  expect(linked.apple.configuration.buildFromSource).toContain(name.split('+')[0]);
});
