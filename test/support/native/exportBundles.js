// Exports index.js for both platforms as a release does, but stops before the compilation to Hermes bytecode.
import { runExpo } from '../../../dev/backend/expo.js';
import { API_URL, OUTPUT_DIRECTORY } from './bundles.js';

await runExpo(['export', '--no-bytecode', '--no-minify', '--output-dir', OUTPUT_DIRECTORY], {
  EXPO_PUBLIC_API_URL: API_URL,
});
