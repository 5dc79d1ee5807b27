import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';

import { selectPorts } from './selectPorts';

let server: Server;
let takenPort: number;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  takenPort = (server.address() as AddressInfo).port;
});
afterEach(() => once(server.close(), 'close'));

function selectFromTakenDefaults(logWarning = jest.fn()) {
  return selectPorts({}, logWarning, { api: takenPort, phone: takenPort, preview: takenPort });
}

test('refuses a requested port that is in use', async () => {
  await expect(selectPorts({ preview: takenPort }, jest.fn())).rejects.toThrow(
    `--preview-port must be a free port, received ${takenPort}, which is in use`,
  );
});

test('moves taken default ports to distinct free ones', async () => {
  const ports = await selectFromTakenDefaults();

  expect(new Set([takenPort, ...Object.values(ports)]).size).toBe(4);
});

test('reports a moved port', async () => {
  const logWarning = jest.fn();

  const { api } = await selectFromTakenDefaults(logWarning);

  expect(logWarning).toHaveBeenCalledWith(`Port ${takenPort} is in use; using --api-port ${api}.`);
});
