import { Command } from 'commander';

import { createIntegerParser } from '@/backend/cli/parseInteger';
import { runProgram } from '@/backend/cli/runProgram';
import { waitForShutdownSignal } from '@/backend/cli/waitForShutdownSignal';

import { createPhoneCommand, createPreviewCommand } from './expoCommands';
import { findLanAddress } from './findLanAddress';
import { DEFAULT_PORTS, selectPorts } from './selectPorts';
import { startExpo } from './startExpo';
import { startDevApi } from '../server/devApi';

interface CommandOptions {
  fixture?: boolean;
  devClient?: boolean;
  lanAddress: string;
  apiPort?: number;
  phonePort?: number;
  previewPort?: number;
}

const parsePort = createIntegerParser(1, 65_535);

async function runDevEnvironment(options: CommandOptions): Promise<void> {
  const { lanAddress, devClient } = options;
  const ports = await selectPorts(
    { api: options.apiPort, phone: options.phonePort, preview: options.previewPort },
    console.warn,
  );

  console.log('Loading the dialogues…');
  const api = await startDevApi({ host: '0.0.0.0', port: ports.api, fixtureOnly: options.fixture });
  console.log(`
  API      http://${lanAddress}:${ports.api} (${api.dialogueCount} dialogues)
  Browser  http://localhost:${ports.preview}
  Phone    ${devClient ? 'http' : 'exp'}://${lanAddress}:${ports.phone}

Ctrl-C stops all three.
`);

  const shutdownSignal = waitForShutdownSignal();
  const config = { lanAddress, ports, devClient };
  const expoProcesses = [createPreviewCommand(config), createPhoneCommand(config)].map(startExpo);
  try {
    // In a terminal, the phone's process consumes Ctrl-C and exits; no signal reaches this one.
    await Promise.race([shutdownSignal, ...expoProcesses.map(({ exited }) => exited)]);
  } finally {
    await Promise.all([api.close(), ...expoProcesses.map(({ stop }) => stop())]);
  }
}

runProgram(
  new Command('dev')
    .description('Starts the dev API, Expo for the phone and the browser preview.')
    .option('--fixture', 'serve only the fixture')
    .option('--dev-client', 'target a development build instead of Expo Go')
    .option('--lan-address <address>', "this computer's address for the phone", findLanAddress())
    .option('--api-port <number>', `default: first free from ${DEFAULT_PORTS.api}`, parsePort)
    .option('--phone-port <number>', `default: first free from ${DEFAULT_PORTS.phone}`, parsePort)
    .option(
      '--preview-port <number>',
      `default: first free from ${DEFAULT_PORTS.preview}`,
      parsePort,
    )
    .action(runDevEnvironment),
);
