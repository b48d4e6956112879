import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MB } from '../../constants/limits';

export const ROOT = path.resolve(__dirname, '../..');
export const PHONES = ['android', 'ios'];
export const MAX_BYTECODE_BYTES = 4.5 * MB;

/** Hermes ships no compiler for Linux on Arm. */
export const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

export const readText = (...parts) => readFileSync(path.join(...parts), 'utf8');
export const readJson = (...parts) => JSON.parse(readText(...parts));
export const makeTempFolder = () => mkdtempSync(path.join(tmpdir(), 'deskreel-'));

/** Runs `cli` or `autolinking` from the expo package, offline, and returns what it printed. */
export function runExpo(tool, args, cwd = ROOT) {
  return execFileSync(process.execPath, [path.join(ROOT, 'node_modules/expo/bin', tool), ...args], {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Bundles index.js for release. Gives each phone's size in bytes, source files and fonts. */
export function exportPhones() {
  const folder = makeTempFolder();
  try {
    runExpo('cli', [
      'export',
      ...PHONES.flatMap((phone) => ['--platform', phone]),
      ...['--source-maps', '--dump-assetmap', '--output-dir', folder],
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ]);
    const { fileMetadata } = readJson(folder, 'metadata.json');
    const assetsByHash = readJson(folder, 'assetmap.json');
    const describe = ({ bundle, assets }) => ({
      bytes: statSync(path.join(folder, bundle)).size,
      sources: readJson(folder, `${bundle}.map`).sources,
      fonts: assets
        .filter(({ ext }) => ['ttf', 'otf'].includes(ext))
        .map((font) => assetsByHash[path.basename(font.path)].name),
    });
    return Object.fromEntries(PHONES.map((phone) => [phone, describe(fileMetadata[phone])]));
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
