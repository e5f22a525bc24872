import type { ChildProcess } from 'node:child_process';
import { closeSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { BACK_OFFICE_API_KEY, CONSUMER_API_KEY, JWT_SECRET } from '../credentials';
import { waitUntil } from '../waitUntil';
import { isListening } from './network';
import { isRunning, runProcess, startProcess } from './processes';
import { DATA_DIRECTORY, LOOPBACK_ADDRESS, REDIS_URL, ROOT_DIRECTORY } from './settings';

const BINARY_PATH = path.join(DATA_DIRECTORY, process.platform === 'win32' ? 'server.exe' : 'server');

interface GoServerOptions {
  databaseUrl: string;
  port: number;
  smtpPort: number;
  /** The host in links. Any other than loopback makes the server listen on every interface. */
  publicHost: string;
  photoDirectory: string;
  logPath: string;
}

export async function buildGoServer(): Promise<void> {
  await runProcess('go', ['build', '-o', BINARY_PATH, './dev'], { cwd: path.join(ROOT_DIRECTORY, 'server') });
}

/** Starts the binary of `buildGoServer` and resolves once it has migrated the database and listens. */
export async function startGoServer(options: GoServerOptions): Promise<ChildProcess> {
  const { port, publicHost, logPath } = options;
  const logDescriptor = openSync(logPath, 'a');
  const server = startProcess(BINARY_PATH, [], {
    stdio: ['ignore', logDescriptor, logDescriptor],
    env: {
      AUTH_RATE_LIMIT_PER_MINUTE: '1000',
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      REDIS_URL,
      HTTP_ADDR: `${publicHost === LOOPBACK_ADDRESS ? LOOPBACK_ADDRESS : ''}:${port}`,
      PUBLIC_URL: `http://${publicHost}:${port}`,
      JWT_SECRET,
      CONSUMER_API_KEY,
      BACK_OFFICE_API_KEY,
      PHOTO_DIRECTORY: options.photoDirectory,
      SMTP_HOST: LOOPBACK_ADDRESS,
      SMTP_PORT: String(options.smtpPort),
      SMTP_TLS: 'none',
      SMTP_USERNAME: '',
      SMTP_PASSWORD: '',
      MAIL_FROM: 'Daymark <no-reply@daymark.example>',
    },
  });
  closeSync(logDescriptor);

  await waitUntil(`the server listens on port ${port}`, () => {
    if (isRunning(server)) return isListening(port);
    throw new Error(`The server exited at start: ${readFileSync(logPath, 'utf8').trim().split('\n').at(-1)}`);
  });
  return server;
}
