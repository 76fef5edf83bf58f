import ipaddr from 'ipaddr.js';

/** Returns the rate limit key of a request: its IPv4 address, or the /64 of its IPv6 address. */
export function getClientNetwork({ ip = '' }) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  // One IPv6 host can use every address of its /64.
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}
