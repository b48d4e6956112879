import { exportPhones, HAS_HERMES_COMPILER, MAX_BYTECODE_BYTES, PHONES } from './tools';

let bundles;

beforeAll(() => {
  bundles = exportPhones();
});

describe.each(PHONES)('the %s bundle', (phone) => {
  const ownSources = () => bundles[phone].sources.filter((file) => !file.includes('node_modules'));

  test('holds the phone entry and the native binding', () => {
    expect(ownSources()).toEqual(
      expect.arrayContaining(['/index.js', '/app/App.jsx', '/modules/timelapse/native.js']),
    );
  });

  test('holds nothing from dev/ or test/', () => {
    expect(ownSources().filter((file) => /^\/(dev|test)\//.test(file))).toEqual([]);
  });

  test('has four weights of Inter and one icon font', () => {
    expect([...bundles[phone].fonts].sort()).toEqual([
      'Inter_400Regular',
      'Inter_500Medium',
      'Inter_600SemiBold',
      'Inter_700Bold',
      'Ionicons',
    ]);
  });

  (HAS_HERMES_COMPILER ? test : test.skip)('is under 4.5 MB of Hermes bytecode', () => {
    expect(bundles[phone].bytes).toBeLessThan(MAX_BYTECODE_BYTES);
  });
});
