import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { localUrl, LOOPBACK } from './addresses';

export interface Site {
  url: string;
  stop(): void;
}

/** Serves an exported web build on a free port. */
export async function serveFolder(folder: string): Promise<Site> {
  const server = createServer(sirv(folder)).listen(0, LOOPBACK);
  await once(server, 'listening');
  return {
    url: localUrl((server.address() as AddressInfo).port),
    stop: () => server.close().closeAllConnections(),
  };
}
