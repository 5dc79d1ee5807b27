import { Command, Option } from 'commander';

import { createIntegerParser, parsePort } from '@/backend/cli/parseInteger';
import { runProgram } from '@/backend/cli/runProgram';
import { waitForShutdownSignal } from '@/backend/cli/waitForShutdownSignal';

import { DEFAULT_DELAY_MS, type Fault, FAULT_KINDS } from './faults';
import { startStandInServer } from './standInServer';

interface CommandOptions extends Omit<Fault, 'kind'> {
  port: number;
  storageDirectory?: string;
  fault?: Fault['kind'];
}

const parseNonNegativeInteger = createIntegerParser(0, 1_000_000);

async function runStandInServer(options: CommandOptions): Promise<void> {
  const { port, storageDirectory, fault: kind, ...faultOptions } = options;
  const server = await startStandInServer({ port, storageDirectory });
  if (kind) server.setFaults([{ kind, ...faultOptions }]);

  const faultDescription = kind ? `${kind} on ${faultOptions.pathPrefix}` : 'none';
  console.log(`Stand-in API at ${server.url} (fault: ${faultDescription})`);
  await waitForShutdownSignal();
  await server.close();
}

runProgram(
  new Command('stand-in-server')
    .description('Serves the fixture on 127.0.0.1, optionally with a fault.')
    .option('--port <number>', 'port to listen on', parsePort, 4000)
    .option('--storage-directory <directory>', 'a storage directory to serve instead')
    .addOption(new Option('--fault <kind>', 'the fault to inject').choices(FAULT_KINDS))
    .option('--path-prefix <prefix>', 'requests that the fault applies to', '/')
    .option('--delay-ms <ms>', 'duration of a delay', parseNonNegativeInteger, DEFAULT_DELAY_MS)
    .option('--skip-count <count>', 'matches served normally first', parseNonNegativeInteger, 0)
    .action(runStandInServer),
);
