// Finds syntax errors in our Swift and in the Swift that patches/ adds. It checks no types.
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');

registerDynamicLanguage({ swift });

const read = (file) => readFileSync(file, 'utf8');
const filesIn = (folder) => readdirSync(folder).map((name) => `${folder}/${name}`);

// The parser mends a missing token by putting in one of no width.
const isFault = (node) => node.kind() === 'ERROR' || node.text() === '';
const faultsUnder = (node) => (isFault(node) ? [node] : node.children().flatMap(faultsUnder));
const faultyLines = (source) =>
  faultsUnder(parse('swift', source).root()).map((node) => node.range().start.line + 1);

for (const broken of ['func open() {', 'let size = max(1, 2', 'guard let = else']) {
  assert.notDeepEqual(faultyLines(broken), [], `The parser accepts "${broken}"`);
}

function check(file, counts = () => true) {
  const source = read(file);
  const lines = faultyLines(source).filter((line) => counts(source.split('\n')[line - 1]));
  assert.deepEqual(lines, [], `${file} does not parse at line ${lines[0]}`);
  console.log(`ok: ${file} parses`);
}

for (const file of filesIn('modules/timelapse/ios')) if (file.endsWith('.swift')) check(file);

// The parser stumbles over Expo's own `return ()`, which is sound Swift.
for (const patch of filesIn('patches').map(read)) {
  for (const file of patch.match(/(?<=^\+\+\+ b\/).+\.swift$/gm)) {
    check(file, (line) => line.trim() !== 'return ()');
  }
}
