import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'courseday-test-'));
process.on('exit', () => rmSync(rootDirectory, { recursive: true, force: true }));

/** Creates a directory with `contentsByPath` and returns its path. It is deleted when the process exits. */
export function createTemporaryDirectory(contentsByPath = {}) {
  const directory = mkdtempSync(path.join(rootDirectory, 'files-'));
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  return directory;
}
