import { BlockList, isIPv4, isIPv6 } from 'node:net';

/** `reason` is 'blocked', 'limit' or 'network'. The message never holds the URL. */
export class GuardedRequestError extends Error {
  name = 'GuardedRequestError';

  constructor(reason, message) {
    super(message);
    this.reason = reason;
  }
}

function createSubnetList(family, subnets) {
  const list = new BlockList();
  for (const [network, prefixLength] of subnets.map((subnet) => subnet.split('/'))) {
    list.addSubnet(network, Number(prefixLength), family);
  }
  return list;
}

// IANA's special-purpose blocks, with multicast and the reserved space above it.
const SPECIAL_IPV4 = createSubnetList('ipv4', [
  '0.0.0.0/8',
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.0.0.0/24',
  '192.0.2.0/24',
  '192.88.99.0/24',
  '192.168.0.0/16',
  '198.18.0.0/15',
  '198.51.100.0/24',
  '203.0.113.0/24',
  '224.0.0.0/3',
]);
const GLOBAL_IPV6 = createSubnetList('ipv6', ['2000::/3']);
const SPECIAL_IPV6 = createSubnetList('ipv6', [
  '2001::/23',
  '2001:db8::/32',
  '2002::/16',
  '3fff::/20',
]);

export function isPublicAddress(address) {
  if (isIPv4(address)) return !SPECIAL_IPV4.check(address, 'ipv4');
  return (
    isIPv6(address) && GLOBAL_IPV6.check(address, 'ipv6') && !SPECIAL_IPV6.check(address, 'ipv6')
  );
}

export function isRequestableUrl({ protocol, username, password }) {
  return (protocol === 'http:' || protocol === 'https:') && !username && !password;
}
