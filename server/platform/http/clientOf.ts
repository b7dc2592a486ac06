import {isIPv6} from 'node:net';
import ipaddr from 'ipaddr.js';

/** What limits count an address as. One IPv6 subscriber has a whole /64 to choose from. */
export function clientOf(address: string): string {
  if (!isIPv6(address) || !ipaddr.isValid(address)) {
    return address;
  }
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6
    ? new ipaddr.IPv6([...parsed.parts.slice(0, 4), 0, 0, 0, 0]).toString()
    : parsed.toString();
}
