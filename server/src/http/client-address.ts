import ipaddr from 'ipaddr.js';

/** An ISP gives one subscriber up to a /56, and so 2^72 addresses. */
const IPV6_PREFIX_BYTE_COUNT = 7;

/**
 * The subject of a limit per client address: an IPv4 address, or the /56 prefix
 * of an IPv6 one.
 *
 * @param address - Undefined once the client has disconnected.
 */
export function getAddressKey(address = 'disconnected'): string {
  if (!ipaddr.IPv6.isValid(address)) return address;
  // `process` unwraps an IPv4-mapped address.
  const parsedAddress = ipaddr.process(address);
  if (parsedAddress.kind() === 'ipv4') return parsedAddress.toString();
  const prefix = parsedAddress.toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT);
  return Buffer.from(prefix).toString('hex');
}
