import { createServer } from 'node:net';

import { hasErrorCode } from '@/backend/errors';

export const DEFAULT_PORTS = { api: 4000, phone: 8081, preview: 8082 };

type Ports = typeof DEFAULT_PORTS;

// macOS and Windows allow a wildcard bind while a loopback address is in use, and the reverse.
const PROBED_HOSTS = ['0.0.0.0', '::', '127.0.0.1', '::1'];

function isAddressTaken(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    // Any other error means that this computer lacks the address family.
    server.once('error', (error) => resolve(hasErrorCode(error, 'EADDRINUSE', 'EACCES')));
    server.listen(port, host, () => server.close(() => resolve(false)));
  });
}

async function isPortTaken(port: number, reservedPorts: number[]): Promise<boolean> {
  for (const host of PROBED_HOSTS) {
    if (await isAddressTaken(host, port)) return true;
  }
  return reservedPorts.includes(port);
}

/** A requested port must be free. A default port that is taken moves to the next free one. */
export async function selectPorts(
  requestedPorts: Partial<Ports>,
  logWarning: (message: string) => void,
  defaultPorts: Ports = DEFAULT_PORTS,
): Promise<Ports> {
  const names = Object.keys(defaultPorts) as (keyof Ports)[];
  const ports: Partial<Ports> = {};

  for (const name of names) {
    const port = requestedPorts[name];
    if (port === undefined) continue;
    if (await isPortTaken(port, Object.values(ports))) {
      throw new Error(`--${name}-port must be a free port, received ${port}, which is in use`);
    }
    ports[name] = port;
  }

  for (const name of names) {
    if (name in ports) continue;
    let port = defaultPorts[name];
    while (await isPortTaken(port, Object.values(ports))) port += 1;
    if (port !== defaultPorts[name]) {
      logWarning(`Port ${defaultPorts[name]} is in use; using --${name}-port ${port}.`);
    }
    ports[name] = port;
  }
  return { ...defaultPorts, ...ports };
}
