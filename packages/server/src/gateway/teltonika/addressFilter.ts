import { BlockList, isIPv6 } from 'node:net';
import type { IPVersion } from 'node:net';

function getIpVersion(address: string): IPVersion {
  return isIPv6(address) ? 'ipv6' : 'ipv4';
}

/**
 * Returns a test of whether an address is in one of `cidrs`. A dual-stack
 * listener sees 10.0.0.1 as ::ffff:10.0.0.1, which matches IPv4 ranges too.
 */
export function createAddressFilter(
  cidrs: string[]
): (address: string) => boolean {
  const subnets = new BlockList();
  for (const cidr of cidrs) {
    const [network = '', prefixLength] = cidr.split('/');
    subnets.addSubnet(network, Number(prefixLength), getIpVersion(network));
  }
  return address => subnets.check(address, getIpVersion(address));
}
