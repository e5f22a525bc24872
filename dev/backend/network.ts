import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Server } from 'node:net';
import { LOOPBACK_ADDRESS } from './settings';

const CONNECT_TIMEOUT_MS = 3000;

export async function isListening(port: number, host = LOOPBACK_ADDRESS): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Returns the bound port; `port` 0 selects a free one. */
export async function listenOnLoopback(server: Server, port: number): Promise<number> {
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server, 0);
  await once(server.close(), 'close');
  return port;
}
