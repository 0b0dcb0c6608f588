import ipaddr from 'ipaddr.js';

/** iOS reports no netmask to JavaScript, and nearly every home and studio network is a /24. */
const SUBNET_PREFIX_LENGTH = 24;
const SUBNET_HOST_COUNT = 254;
const LOCAL_RANGES = ['private', 'loopback', 'linkLocal', 'carrierGradeNat'];

/** Accepts exactly four decimal octets without leading zeros. */
export function isDottedQuad(host: string): boolean {
  return ipaddr.IPv4.isValidFourPartDecimal(host);
}

/** False unless both hosts are dotted quads. */
export function isSameSubnet(firstHost: string, secondHost: string): boolean {
  if (!isDottedQuad(firstHost) || !isDottedQuad(secondHost)) return false;
  return ipaddr.IPv4.parse(firstHost).match(ipaddr.IPv4.parse(secondHost), SUBNET_PREFIX_LENGTH);
}

/** True for a dotted quad that cannot be the address of a computer on a local network. */
export function isPublicAddress(host: string): boolean {
  return isDottedQuad(host) && !LOCAL_RANGES.includes(ipaddr.IPv4.parse(host).range());
}

/** True for a dotted quad in one of the RFC 1918 ranges. */
export function isPrivateAddress(host: string): boolean {
  return isDottedQuad(host) && ipaddr.IPv4.parse(host).range() === 'private';
}

/** Lists the subnet of `host` without its network address, its broadcast address and `host` itself. */
export function listOtherSubnetHosts(host: string): string[] {
  const prefix = ipaddr.IPv4.parse(host).octets.slice(0, 3).join('.');
  const hosts = Array.from({ length: SUBNET_HOST_COUNT }, (_, index) => `${prefix}.${index + 1}`);
  return hosts.filter((subnetHost) => subnetHost !== host);
}
