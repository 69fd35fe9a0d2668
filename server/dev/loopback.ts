import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Uses the preview's host name, because a browser withholds sign-in cookies from a cross-site iframe. */
export function getLocalUrl(server: Server): string {
  return `http://localhost:${(server.address() as AddressInfo).port}`;
}
