import { Command } from 'commander';

import { closeServer, createServer } from './createServer';
import { parsePort } from '../cli/parseInteger';
import { runProgram } from '../cli/runProgram';
import { waitForShutdownSignal } from '../cli/waitForShutdownSignal';
import { assertDirectory } from '../storage/assertDirectory';

const SHUTDOWN_GRACE_PERIOD_MS = 8_000;

interface CommandOptions {
  storageDirectory: string;
  host: string;
  port: number;
}

async function runServer({ storageDirectory, host, port }: CommandOptions): Promise<void> {
  await assertDirectory('--storage-directory', storageDirectory);
  const shutdownSignal = waitForShutdownSignal();
  const server = createServer({ storageDirectory, logStream: process.stdout });
  await server.listen({ host, port });

  server.log.info(`Received ${await shutdownSignal}, shutting down`);
  await closeServer(server, SHUTDOWN_GRACE_PERIOD_MS);
}

runProgram(
  new Command('server:start')
    .description('Serves a published storage directory.')
    .requiredOption('--storage-directory <directory>', 'the output of content:publish')
    .option('--host <address>', 'address to listen on', '0.0.0.0')
    .option('--port <number>', 'port to listen on', parsePort, 4000)
    .action(runServer),
);
