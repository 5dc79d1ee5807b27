import { networkInterfaces } from 'node:os';

import { sortBy } from 'lodash';

/** Container bridges, virtual machines and VPN tunnels, which a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vboxnet|virtualbox|u?tun|tap|wg|tailscale|zt)/i;
const PRIVATE_ADDRESS_PATTERN = /^(192\.168|10|172\.(1[6-9]|2\d|3[01]))\./;

/** Returns the IPv4 address that a phone most likely reaches, or loopback if there is none. */
export function findLanAddress(interfaces = networkInterfaces()): string {
  const candidates = Object.entries(interfaces).flatMap(([name, addresses = []]) =>
    addresses
      .filter(({ family, internal }) => family === 'IPv4' && !internal)
      .map(({ address }) => ({ name, address })),
  );
  const [bestCandidate] = sortBy(
    candidates,
    ({ name }) => VIRTUAL_INTERFACE_PATTERN.test(name),
    ({ address }) => !PRIVATE_ADDRESS_PATTERN.test(address),
  );
  return bestCandidate?.address ?? '127.0.0.1';
}
