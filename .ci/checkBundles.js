// Exports the production entry point for both platforms and checks what the bundles are made of.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from '../dev/backend/expo.js';
import { createTemporaryDirectory } from '../test/support/temporaryFiles.js';

const MAX_BYTECODE_BYTES = 3_900_000;
const API_URL = 'https://courses.example.com';

for (const platform of ['android', 'ios']) {
  const outputDirectory = createTemporaryDirectory();
  await runExpo(['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory], {
    EXPO_PUBLIC_API_URL: API_URL,
  });

  const bytecodeName = readdirSync(outputDirectory, { recursive: true }).find((name) =>
    name.endsWith('.hbc'),
  );
  const bytecodePath = path.join(outputDirectory, bytecodeName);
  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  assert.ok(sources.includes('/app/App.jsx'), 'source map paths must be relative to the project root');
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|bench|server)\//.test(source)),
    [],
  );

  const { size } = statSync(bytecodePath);
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} modules, none of them tooling`);
  assert.ok(size <= MAX_BYTECODE_BYTES, `bytecode size ${size} exceeds MAX_BYTECODE_BYTES`);
}
