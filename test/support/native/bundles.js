import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

export const PLATFORMS = ['ios', 'android'];
/** Compiled into the bundles. Their requests go to the fake server and never leave the process. */
export const API_URL = 'https://courses.example.com';
export const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../../dist/native-tests');

const scriptsByPlatform = {};

function compileBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const filename = path.join(directory, readdirSync(directory)[0]);
  return new vm.Script(readFileSync(filename, 'utf8'), { filename });
}

/** Returns the bundle that exportBundles.js has written for `platform`. */
export function getBundleScript(platform) {
  return (scriptsByPlatform[platform] ??= compileBundle(platform));
}
