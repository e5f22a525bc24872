import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { formatInTimeZone } from 'date-fns-tz';
import { io } from 'socket.io-client';
import type { Schemas } from '@/lib/api/types';
import { type ApiClient, createApiClient } from './client';

const SOCKET_TIMEOUT_MS = 10_000;

/** A signed-in partner. `api` refreshes an expired access token, so the server's clock may move. */
export class Partner {
  readonly api: ApiClient;

  private constructor(
    private readonly apiUrl: string,
    readonly credentials: Schemas['Credentials'],
    private tokens: Schemas['TokenPair'],
  ) {
    this.api = createApiClient(apiUrl, {
      getHeaders: () => ({ Authorization: `Bearer ${this.tokens.accessToken}` }),
      refresh: () => this.refreshTokens(),
    });
  }

  static async signUp(apiUrl: string, credentials: Schemas['Credentials']): Promise<Partner> {
    return new Partner(apiUrl, credentials, await createApiClient(apiUrl).post('/auth/signup', { body: credentials }));
  }

  static async signIn(apiUrl: string, credentials: Schemas['Credentials']): Promise<Partner> {
    return new Partner(apiUrl, credentials, await createApiClient(apiUrl).post('/auth/login', { body: credentials }));
  }

  /** Creates a draft with the JPEG files at `photoPaths`. */
  async createDraft(body: Schemas['OfferingInput'], photoPaths: string[]): Promise<Schemas['Offering']> {
    const path = { id: randomUUID() };
    let offering = await this.api.put('/offerings/{id}', { path, body });
    for (const photoPath of photoPaths) {
      const form = new FormData();
      form.append('file', new Blob([new Uint8Array(await readFile(photoPath))], { type: 'image/jpeg' }), 'photo.jpg');
      offering = await this.api.post('/offerings/{id}/photos', { path, body: form });
    }
    return offering;
  }

  /** Creates one session; `startsAt` is truncated to the minute. */
  async createSession(offering: Schemas['Offering'], startsAt: Date, capacity = 12): Promise<Schemas['Session']> {
    const startDate = formatInTimeZone(startsAt, offering.timezone, 'yyyy-MM-dd');
    const startTime = formatInTimeZone(startsAt, offering.timezone, 'HH:mm');
    const { items } = await this.api.post('/offerings/{id}/sessions', {
      path: { id: offering.id },
      body: { startDate, startTimes: [startTime], capacity },
    });
    if (!items[0]) throw new Error(`Offering "${offering.title}" already has a session at ${startDate} ${startTime}.`);
    return items[0];
  }

  async sendMessage(threadId: string, text: string): Promise<void> {
    await this.emitEvent('message:send', { threadId, id: randomUUID(), text });
  }

  async markRead({ threadId, id }: Schemas['Message']): Promise<void> {
    await this.emitEvent('message:read', { threadId, messageId: id });
  }

  private async refreshTokens(): Promise<void> {
    const body = { refreshToken: this.tokens.refreshToken };
    this.tokens = await createApiClient(this.apiUrl).post('/auth/refresh', { body });
  }

  // One connection per event, since the server closes a socket when the clock passes its token's expiry.
  private async emitEvent(event: string, payload: object): Promise<void> {
    await this.refreshTokens();
    const socket = io(this.apiUrl, {
      transports: ['websocket'],
      auth: { token: this.tokens.accessToken },
      forceNew: true,
    });
    try {
      const ack: Schemas['SocketAck'] = await socket.timeout(SOCKET_TIMEOUT_MS).emitWithAck(event, payload);
      if (!ack.ok) throw new Error(`Socket event ${event} was refused with code ${ack.code}.`);
    } finally {
      socket.close();
    }
  }
}
