import { Argument } from 'commander';
import { EXPORT_NAMES } from '../queries/exports.js';
import { buildRunReport, writeExport } from '../services/reports.js';
import { formatRunReport } from './formatRunReport.js';

async function runExport({ database }, exportName, options) {
  try {
    await writeExport(database, { exportName, runId: options.run }, () => process.stdout);
  } catch (error) {
    // A reader such as `head` closes the pipe when it has read enough.
    if (error.code !== 'EPIPE') throw error;
  }
}

async function runReport({ database }, runId) {
  console.log(formatRunReport(await buildRunReport(database, runId)));
}

export function addReportCommands(program, createAction) {
  program
    .command('export')
    .description('print CSV; use "npm run -s admin" when redirecting it to a file')
    .addArgument(new Argument('<name>').choices(EXPORT_NAMES))
    .option('--run <id>', 'only this run and its participants')
    .action(createAction(runExport));
  program
    .command('report <runId>')
    .description("show a run's evaluation results and message read counts")
    .action(createAction(runReport));
}
