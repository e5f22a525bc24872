import { networkInterfaces } from 'node:os';
import path from 'node:path';

export const LOOPBACK_ADDRESS = '127.0.0.1';
export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/daymark_dev';
export const REDIS_URL = process.env.REDIS_URL || 'redis://127.0.0.1:6379';

const DEFAULT_PORTS = { API_PORT: 8080, EXPO_PORT: 8081, PREVIEW_PORT: 8082, DEV_PAGE_PORT: 8083, SMTP_PORT: 2525 };

export type PortVariable = keyof typeof DEFAULT_PORTS;

export function getPort(variable: PortVariable): number {
  const port = Number(process.env[variable] || DEFAULT_PORTS[variable]);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${variable} must be a port number, not "${process.env[variable]}".`);
  }
  return port;
}

/** The address at which a phone reaches this machine: DEV_HOST, else the first LAN address, else loopback. */
export function getPublicHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  return process.env.DEV_HOST || lanAddress || LOOPBACK_ADDRESS;
}
