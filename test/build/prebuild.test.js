import { AndroidConfig, XML } from 'expo/config-plugins';
import { cpSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { MAX_SESSIONS, MB } from '../../constants/limits';
import { PALETTES } from '../../constants/theme';
import { makeTempFolder, readJson, readText, ROOT, runExpo } from './tools';

let project;

beforeAll(() => {
  project = makeTempFolder();
  for (const part of ['app.json', 'package.json', 'assets', 'modules']) {
    cpSync(path.join(ROOT, part), path.join(project, part), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  runExpo('cli', ['prebuild', '--no-install'], project);
});

afterAll(() => rmSync(project, { recursive: true, force: true }));

describe('the Android project', () => {
  const nameOf = ({ $ }) => $['android:name'].replace('android.permission.', '');
  const isRemoved = ({ $ }) => $['tools:node'] === 'remove';

  async function manifestOf(variant) {
    const file = path.join(project, 'android/app/src', variant, 'AndroidManifest.xml');
    const { manifest } = await XML.readXMLAsync({ path: file });
    const permissions = manifest['uses-permission'];
    return {
      application: manifest.application[0],
      asked: permissions.filter((permission) => !isRemoved(permission)).map(nameOf),
      removed: permissions.filter(isRemoved).map(nameOf),
    };
  }

  function gradleProperty(name) {
    const text = readText(project, 'android/gradle.properties');
    return AndroidConfig.Properties.parsePropertiesFile(text).find(({ key }) => key === name).value;
  }

  test('asks only for the camera and vibration in release', async () => {
    const [main, release] = await Promise.all(['main', 'release'].map(manifestOf));
    const asked = [...main.asked, ...release.asked];
    expect(asked.filter((name) => !release.removed.includes(name))).toEqual(['CAMERA', 'VIBRATE']);
  });

  test('removes what libraries would merge in, but lets a debug build reach Metro', async () => {
    expect((await manifestOf('main')).removed).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'WRITE_SETTINGS',
    ]);
    const { removed } = await manifestOf('release');
    expect(removed).toEqual(['INTERNET', 'ACCESS_NETWORK_STATE', 'WAKE_LOCK']);
  });

  test('leaves out ML Kit, and the request to download it', async () => {
    expect(gradleProperty('expo.camera.barcode-scanner-enabled')).toBe('false');
    const { application } = await manifestOf('release');
    expect(application['meta-data'].filter(isRemoved).map(nameOf)).toEqual([
      'com.google.mlkit.vision.DEPENDENCIES',
    ]);
  });

  test('stays out of cloud backup', async () => {
    expect((await manifestOf('main')).application.$['android:allowBackup']).toBe('false');
  });

  test('turns with the phone, and follows dark mode, without a restart', async () => {
    const { $ } = (await manifestOf('main')).application.activity[0];
    expect($['android:screenOrientation']).toBe('unspecified');
    expect($['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize', 'uiMode']),
    );
  });

  test('has 50 KB of AsyncStorage for each session of the longest history', () => {
    const bytes = Number(gradleProperty('AsyncStorage_db_size_in_MB')) * MB;
    expect(bytes / MAX_SESSIONS).toBeGreaterThanOrEqual(50_000);
  });

  test.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])('launches on the canvas of the %s palette', (palette, values) => {
    expect(readText(project, 'android/app/src/main/res', values, 'colors.xml')).toContain(
      `"splashscreen_background">${PALETTES[palette].canvas}<`,
    );
  });
});

describe('the iOS project', () => {
  const plist = (name) => readText(project, 'ios/Deskreel', name).replace(/>\s+</g, '><');

  test('is for phones only, upright or on either side', () => {
    const settings = readText(project, 'ios/Deskreel.xcodeproj/project.pbxproj');
    expect(new Set(settings.match(/(?<=TARGETED_DEVICE_FAMILY = ).*/g))).toEqual(new Set(['"1";']));
    expect(plist('Info.plist').match(/(?<=>UIInterfaceOrientation)\w+/g)).toEqual(
      expect.arrayContaining(['Portrait', 'LandscapeLeft', 'LandscapeRight']),
    );
  });

  test('explains the camera, and asks for no microphone or background mode', () => {
    const info = plist('Info.plist');
    expect(info).toContain('NSCameraUsageDescription</key><string>Deskreel takes a picture');
    expect(info).not.toContain('UIBackgroundModes');
    const asked = info.match(/(?<=>NS)\w+(?=UsageDescription)/g);
    expect(asked).toEqual(['Camera', 'LocalNetwork', 'PhotoLibraryAdd']);
  });

  test('asks for the local network in debug builds only', () => {
    expect(readText(project, 'ios/Deskreel.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  test('keeps the history out of iCloud', () => {
    expect(plist('Info.plist')).toContain('RCTAsyncStorageExcludeFromBackup</key><true/>');
    expect(plist('Deskreel.entitlements')).not.toContain('<key>');
  });

  test('uses the scene life cycle, and leaves out the barcode scanner', () => {
    expect(plist('Info.plist')).toContain('UIApplicationSceneManifest');
    expect(readJson(project, 'ios/Podfile.properties.json')).toMatchObject({
      'expo.camera.barcode-scanner-enabled': 'false',
    });
  });

  test('declares no tracking, no data collected, and why it reads the boot time and disk', () => {
    const privacy = plist('PrivacyInfo.xcprivacy');
    const reasonsFor = (api) => privacy.match(`${api}<.*?</array>`)[0].match(/\w{4}\.\d/g);
    expect(privacy).toContain('NSPrivacyTracking</key><false/>');
    expect(privacy).toContain('NSPrivacyCollectedDataTypes</key><array/>');
    expect(reasonsFor('SystemBootTime')).toEqual(['35F9.1']);
    expect(reasonsFor('DiskSpace')).toEqual(['E174.1', '85F4.1']);
  });
});
