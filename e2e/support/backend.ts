import type { ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { Schemas } from '@/lib/api/types';
import { Partner } from '../../dev/api/partner';
import { Platform } from '../../dev/api/platform';
import { getDatabaseUrl } from '../../dev/backend/database';
import { startGoServer } from '../../dev/backend/goServer';
import { type MailMessage, type MailSink, startMailSink } from '../../dev/backend/mailSink';
import { findFreePort } from '../../dev/backend/network';
import { stopProcess } from '../../dev/backend/processes';
import { LOOPBACK_ADDRESS } from '../../dev/backend/settings';
import { PROFILE } from '../../dev/seed/catalog';
import { waitUntil } from '../../dev/waitUntil';
import { getPhotoDirectory, type Storage } from './storage';

const MAIL_TIMEOUT_MS = 15_000;

/** One test's own Go server, database and mail sink. The test may move its clock, stop it and start it. */
export class Backend extends Platform {
  readonly logPath: string;
  private server?: ChildProcess;

  private constructor(
    readonly storage: Storage,
    private readonly port: number,
    readonly mailSink: MailSink,
  ) {
    super(`http://${LOOPBACK_ADDRESS}:${port}`);
    this.logPath = path.join(storage.directory, 'server.log');
  }

  /** Starts a backend on `storage`, which `createStorage` has made. */
  static async start(storage: Storage): Promise<Backend> {
    const mailSink = await startMailSink(0);
    const backend = new Backend(storage, await findFreePort(), mailSink);
    await backend.startServer();
    return backend;
  }

  /** Starts the server on the same port and data, with its clock at the real time. */
  async startServer(): Promise<void> {
    this.server = await startGoServer({
      databaseUrl: getDatabaseUrl(this.storage.databaseName),
      port: this.port,
      smtpPort: this.mailSink.port,
      publicHost: LOOPBACK_ADDRESS,
      photoDirectory: getPhotoDirectory(this.storage),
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
