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

const addedBy = (patch) =>
  `func patched() {\n${read(patch)
    .match(/(?<=^\+)(?!\+\+).*\n/gm)
    .join('')}}\n`;
const files = [...filesIn('modules/timelapse/ios'), ...filesIn('patches')].filter((file) =>
  /\.(swift|patch)$/.test(file),
);
for (const file of files) {
  const lines = faultyLines(file.endsWith('.patch') ? addedBy(file) : read(file));
  assert.deepEqual(lines, [], `${file} does not parse at line ${lines[0]} of its Swift`);
}
console.log(`ok: the Swift in ${files.length} files parses`);
