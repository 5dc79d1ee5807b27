import { execFile, type ExecFileException } from 'node:child_process';

const COMMAND_TIMEOUT_MS = 120_000;
const MAX_STDERR_LENGTH = 500;

interface CommandOptions {
  input?: string;
  environment?: Record<string, string>;
}

function describeFailure({ code, killed, signal }: ExecFileException): string {
  if (code === 'ENOENT') return 'is not installed or not on PATH';
  if (code) return `failed with code ${code}`;
  return killed ? `timed out after ${COMMAND_TIMEOUT_MS} ms` : `was terminated by ${signal}`;
}

/** Runs `executable` without a shell, so `input` and `args` are never interpreted. */
export function runCommand(
  executable: string,
  args: string[],
  { input, environment }: CommandOptions = {},
): Promise<void> {
  return new Promise((resolve, reject) => {
    const options = { env: { ...process.env, ...environment }, timeout: COMMAND_TIMEOUT_MS };
    const child = execFile(executable, args, options, (error, _stdout, stderr) => {
      if (!error) return resolve();

      const details = stderr.trim().slice(-MAX_STDERR_LENGTH);
      reject(new Error(`"${executable}" ${describeFailure(error)}${details && `: ${details}`}`));
    });
    // A command that exits without reading its input causes EPIPE; its exit code is the result.
    child.stdin?.on('error', () => {});
    child.stdin?.end(input);
  });
}
