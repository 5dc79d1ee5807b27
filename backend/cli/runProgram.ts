import type { Command } from 'commander';

import { getErrorMessage } from '../errors';

/** Runs a command line. A failure prints its message, without a stack trace, and exits with 1. */
export function runProgram(program: Command): void {
  program.parseAsync().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  });
}
