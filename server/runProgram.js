import { ApiError, OperatorError } from './errors.js';

/** Runs the `main` function of an entry point and prints expected errors without a stack trace. */
export async function runProgram(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError || error instanceof ApiError ? error.message : error);
    process.exitCode = 1;
  }
}

export function waitForShutdownSignal() {
  // The listeners stay registered because npm forwards the SIGINT that the terminal has already delivered.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
