import type { ChildProcess } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { Platform } from '../../dev/api/platform';
import { createDatabase, dropDatabase, getDatabaseUrl, withAdminConnection } from '../../dev/backend/database';
import { startGoServer } from '../../dev/backend/goServer';
import { type MailMessage, type MailSink, startMailSink } from '../../dev/backend/mailSink';
import { findFreePort } from '../../dev/backend/network';
import { stopProcess } from '../../dev/backend/processes';
import { LOOPBACK_ADDRESS } from '../../dev/backend/settings';
import { seedDemoAccount } from '../../dev/seed/seed';
import { waitUntil } from '../../dev/waitUntil';
import type { Schemas } from '@/lib/api/types';
import { Partner } from '../../dev/api/partner';
import { PROFILE } from '../../dev/seed/catalog';
import { getRunId, getRunPath } from './run';

const MAIL_TIMEOUT_MS = 15_000;

/** One test's own Go server, database and mail sink. The test may move its clock, stop it and start it. */
export class Backend extends Platform {
  readonly logPath: string;
  private server?: ChildProcess;

  private constructor(
    readonly databaseName: string,
    private readonly port: number,
    readonly mailSink: MailSink,
  ) {
    super(`http://${LOOPBACK_ADDRESS}:${port}`);
    this.logPath = getRunPath(databaseName, 'server.log');
  }

  /** Starts a backend that is empty, or a copy of the stopped one whose database is `templateName`. */
  static async create(templateName?: string, databaseName = createDatabaseName()): Promise<Backend> {
    await createDatabase(databaseName, templateName);
    const photoDirectory = getRunPath(databaseName, 'photos');
    await mkdir(photoDirectory, { recursive: true });
    if (templateName) await cp(getRunPath(templateName, 'photos'), photoDirectory, { recursive: true });

    const mailSink = await startMailSink(0);
    const backend = new Backend(databaseName, await findFreePort(), mailSink);
    await backend.startServer();
    return backend;
  }

  /** Starts the server on the same port and data, with its clock at the real time. */
  async startServer(): Promise<void> {
    this.server = await startGoServer({
      databaseUrl: getDatabaseUrl(this.databaseName),
      port: this.port,
      smtpPort: this.mailSink.port,
      publicHost: LOOPBACK_ADDRESS,
      photoDirectory: getRunPath(this.databaseName, 'photos'),
      logPath: this.logPath,
    });
  }

  async stopServer(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    if (this.server) await stopProcess(this.server, signal);
  }

  async close(): Promise<void> {
    await this.stopServer();
    this.mailSink.stop();
  }

  /** Signs up an account that has no profile yet. */
  createAccount(): Promise<Partner> {
    return Partner.signUp(this.apiUrl, {
      email: `host-${randomUUID().slice(0, 8)}@example.test`,
      password: randomUUID(),
    });
  }

  async createPartner(overrides: Partial<Schemas['ProfileInput']> = {}): Promise<Partner> {
    const partner = await this.createAccount();
    await partner.api.put('/profile', { body: { ...PROFILE, ...overrides } });
    return partner;
  }

  /** Runs the jobs until the sink holds a matching message, and returns the newest one. */
  waitForMail(recipient: string, subject = /./): Promise<MailMessage> {
    const findMessage = async (): Promise<MailMessage | undefined> => {
      await this.runJobs();
      return this.mailSink.messages.find((message) => message.to.includes(recipient) && subject.test(message.subject));
    };
    return waitUntil(`${recipient} has an e-mail whose subject matches ${subject}`, findMessage, MAIL_TIMEOUT_MS);
  }
}

function createDatabaseName(): string {
  return `${getRunId()}_${randomBytes(4).toString('hex')}`;
}

/** Returns the name of a database that holds the demo account. The first caller in a run seeds it. */
export async function getSeededTemplate(): Promise<string> {
  const templateName = `${getRunId()}_seeded`;
  const markerPath = getRunPath(templateName, 'complete');
  await withAdminConnection(async (client) => {
    // Other workers wait here; closing the connection releases the lock.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [templateName]);
    if (existsSync(markerPath)) return;
    await dropDatabase(templateName);
    const backend = await Backend.create(undefined, templateName);
    await seedDemoAccount(backend).finally(() => backend.close());
    await writeFile(markerPath, '');
  });
  return templateName;
}
