import type { NetworkInterfaceInfo } from 'node:os';

import { findLanAddress } from './findLanAddress';

function createInterface(address: string): NetworkInterfaceInfo[] {
  return [{ address, family: 'IPv4', internal: false, netmask: '', mac: '', cidr: null }];
}

test('prefers a physical interface to a container bridge and a VPN', () => {
  const interfaces = {
    docker0: createInterface('172.17.0.1'),
    utun3: createInterface('10.8.0.2'),
    en0: createInterface('192.168.0.12'),
  };

  expect(findLanAddress(interfaces)).toBe('192.168.0.12');
});

test('prefers a private address to a public one', () => {
  const interfaces = { eth0: createInterface('203.0.113.9'), wlan0: createInterface('10.0.0.7') };

  expect(findLanAddress(interfaces)).toBe('10.0.0.7');
});

test('falls back to loopback without a network', () => {
  expect(findLanAddress({})).toBe('127.0.0.1');
});
