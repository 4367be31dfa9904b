import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_NETWORK_GROUP_COUNT = 4;

/** Returns an IPv4 address as it is, and of an IPv6 address the /64 that one client controls. */
export function getClientNetwork(address: string): string {
  if (!isIPv6(address) || /[.%]/.test(address)) return address;
  const [head = [], tail = []] = address.split('::').map((part) => (part ? part.split(':') : []));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...omittedGroups, ...tail].slice(0, IPV6_NETWORK_GROUP_COUNT).join(':');
}
