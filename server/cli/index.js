import { parseConfig, readEnvironment } from '../config.js';
import { runProgram } from '../runProgram.js';
import { runCli } from './runCli.js';

await runProgram(() => runCli(() => parseConfig(readEnvironment())));
