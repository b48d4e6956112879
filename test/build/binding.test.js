// No compiler sees the Swift, the Kotlin and the JavaScript together, so this test reads all three.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createTimelapse } from '../../modules/timelapse';
import { createTestClock } from '../standins/clock';
import { createFakeEncoder } from '../standins/encoder';
import { createMemoryFiles } from '../standins/files';
import { createTestSignals } from '../standins/signals';
import { readText, ROOT } from './tools';

const sourceIn = (folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((name) => /\.(swift|kt|js)$/.test(name))
    .map((name) => readText(ROOT, folder, name))
    .join('\n');

const matches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match.slice(1));
const namesIn = (text, pattern) => [...new Set(matches(text, pattern).flat())].sort();
const keysOf = (object) => Object.keys(object).sort();

const binding = readText(ROOT, 'modules/timelapse/native.js');

const NATIVE = {
  Swift: {
    source: sourceIn('modules/timelapse/ios'),
    record: /struct (\w+): Record \{([^}]*)\}/g,
    result: /\[("\w+": .*)\]/g,
    lacks: [],
    cameraSignals: ['camera_interrupted', 'camera_taken'],
  },
  Kotlin: {
    source: sourceIn('modules/timelapse/android/src'),
    record: /data class (\w+)\(([^)]*)\) :\s+Record/g,
    result: /mapOf\(("\w+" to .*)\)/g,
    lacks: ['excludeFromBackup'],
    cameraSignals: ['camera_busy'],
  },
};

const VALUE_OF_TYPE = {
  Int: { asymmetricMatch: Number.isInteger },
  Double: expect.any(Number),
  Float: expect.any(Number),
  Bool: expect.any(Boolean),
  Boolean: expect.any(Boolean),
  String: expect.any(String),
  URL: expect.any(String),
  Uri: expect.any(String),
};

/** Has the capture module write one frame with its clock, and returns the encoder that it used. */
async function recordOneFrame() {
  const encoder = createFakeEncoder();
  const clock = createTestClock();
  const timelapse = createTimelapse({ encoder, clock, files: createMemoryFiles() });
  await timelapse.open('videos/a.mp4', 720, 1280);
  const caption = { time: '0:00:04', subject: 'Maths', date: '7 Jan 2027' };
  await timelapse.appendFrame('file:///still.jpg', { caption });
  return encoder;
}

describe.each(Object.entries(NATIVE))('the %s', (_, { source, ...language }) => {
  const records = Object.fromEntries(matches(source, language.record));
  const typed = (declarations) => matches(declarations, /(\w+): ([\w<>[\]]+)/g);
  const functions = matches(source, /(Async)?Function(?:<.*>)?\("(\w+)"\) \{(?:(.*?)->)?/g).map(
    ([async, name, parameters = '']) => ({ name, isAsync: !!async, parameters: typed(parameters) }),
  );

  function valueOf(type) {
    if (!records[type]) {
      const [, item] = /[[<](\w+)/.exec(type) ?? [];
      return item ? expect.arrayContaining([valueOf(item)]) : VALUE_OF_TYPE[type];
    }
    return Object.fromEntries(typed(records[type]).map(([name, of]) => [name, valueOf(of)]));
  }

  test('has the module name and the events that JavaScript asks for', () => {
    expect(namesIn(source, /\bName\("(\w+)"\)/g)).toEqual(['Timelapse']);
    expect(namesIn(binding, /requireNativeModule\('(\w+)'\)/g)).toEqual(['Timelapse']);
    expect(namesIn(source, /\bEvents\("(\w+)"\)/g)).toEqual(['onSignal']);
    expect(namesIn(source, /sendEvent\("(\w+)"/g)).toEqual(['onSignal']);
    expect(namesIn(binding, /addListener\('(\w+)'/g)).toEqual(['onSignal']);
  });

  test('has just the functions that JavaScript calls, with the same arguments', () => {
    const signature = (name, names, isAsync) => `${isAsync ? 'async ' : ''}${name}(${names})`;
    const called = matches(binding, /native\.(\w+)(\?\.)?\(([\w, ]*)\)(\.catch)?/g)
      .filter(([name, optional]) => !(optional && language.lacks.includes(name)))
      .map(([name, , names, caught]) => signature(name, names, caught));
    const declared = functions.map(({ name, parameters, isAsync }) =>
      signature(name, parameters.map(([parameter]) => parameter).join(', '), isAsync),
    );
    expect(called).toContain('async encode(jpegUri, frame)');
    expect(declared.sort()).toEqual(called.sort());
  });

  test.each(['measure', 'start', 'encode', 'thumbnail'])(
    'takes just the fields that JavaScript sends to %s, of the same types',
    async (called) => {
      const { parameters } = functions.find(({ name }) => name === called);
      const sent = (await recordOneFrame()).last[called];
      expect(sent).toEqual(parameters.map(([, type]) => valueOf(type)));
    },
  );

  test('gives sizes, packets and signals the fields that the stand-ins give them', async () => {
    const encoder = await recordOneFrame();
    const size = await encoder.measure(...encoder.last.measure);
    const [packet] = await encoder.encode(...encoder.last.encode);
    const results = [size, packet];
    const signals = createTestSignals(createTestClock());
    signals.watch((signal) => results.push(signal));
    signals.send('lock');

    const built = matches(source, language.result).map(([fields]) => namesIn(fields, /"(\w+)"/g));
    expect(built.sort()).toEqual(results.map(keysOf).sort());
  });

  test('rejects with the codes that JavaScript knows', () => {
    const codes = /(ERR_\w+)/g;
    expect(namesIn(source, codes)).toEqual(namesIn(binding, codes));
  });

  test('reports the signals that the recorder listens for', () => {
    const kinds = namesIn(source, /report\("(\w+)"/g);
    expect(kinds).toEqual(['call', ...language.cameraSignals, 'heat', 'lock']);
    expect(namesIn(sourceIn('services/recording'), /'(\w+)'/g)).toEqual(
      expect.arrayContaining(kinds),
    );
  });
});
