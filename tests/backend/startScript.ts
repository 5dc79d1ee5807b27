import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

interface RunningScript {
  exitCode: Promise<number | null>;
  /** Standard output and standard error so far. */
  getOutput(): string;
  sendSignal(signal: NodeJS.Signals): void;
}

/** Runs a TypeScript entry point as one process, so that a signal reaches the script itself. */
export function startScript(scriptPath: string, args: string[]): RunningScript {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath, ...args], {
    cwd: PROJECT_DIRECTORY,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }
  return {
    exitCode: once(child, 'close').then(([exitCode]) => exitCode),
    getOutput: () => output,
    sendSignal: (signal) => child.kill(signal),
  };
}
