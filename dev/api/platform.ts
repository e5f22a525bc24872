import { randomUUID } from 'node:crypto';
import type { Schemas } from '@/lib/api/types';
import { BACK_OFFICE_API_KEY, CONSUMER_API_KEY } from '../credentials';
import { type ApiClient, createApiClient, sendRequest } from './client';

const PLATFORM_FEE_PERCENT = 15;

export type BookingOverrides = Partial<Schemas['ConsumerBookingInput']>;
type SessionReference = Pick<Schemas['Session'], 'id' | 'offeringId'>;

/** The parties around a partner: the consumer backend, the back office, and the dev server's clock and jobs. */
export class Platform {
  readonly consumer: ApiClient;
  readonly backOffice: ApiClient;
  private clockOffsetMs = 0;

  constructor(readonly apiUrl: string) {
    this.consumer = createApiClient(apiUrl, { getHeaders: () => ({ 'X-API-Key': CONSUMER_API_KEY }) });
    this.backOffice = createApiClient(apiUrl, { getHeaders: () => ({ 'X-API-Key': BACK_OFFICE_API_KEY }) });
  }

  /** The server's time, as last set through this object. */
  getTime(): Date {
    return new Date(Date.now() + this.clockOffsetMs);
  }

  /** Sets the server's clock, which keeps running and also governs token expiry. */
  async setClock(now: Date | string): Promise<void> {
    await sendRequest('post', new URL('/dev/clock', this.apiUrl), { now });
    this.clockOffsetMs = new Date(now).getTime() - Date.now();
  }

  /** Runs every due job, settlement runs and queued e-mail included. */
  async runJobs(): Promise<void> {
    await sendRequest('post', new URL('/dev/jobs/run', this.apiUrl));
  }

  /** Books as a traveler, at the offering's current price. */
  async createBooking(
    session: SessionReference,
    overrides: BookingOverrides = {},
  ): Promise<Schemas['ConsumerBooking']> {
    const offering = await this.consumer.get('/consumer/offerings/{id}', { path: { id: session.offeringId } });
    const { travelerFirstName = overrides.participantNames?.[0] ?? 'Hannah' } = overrides;
    const { participantNames = [travelerFirstName], participants = participantNames.length } = overrides;
    const totalMinor = offering.priceMinor * participants;
    return this.consumer.post('/consumer/bookings', {
      body: {
        id: randomUUID(),
        sessionId: session.id,
        travelerId: `traveler-${randomUUID()}`,
        travelerFirstName,
        participants,
        participantNames,
        currency: offering.currency,
        totalMinor,
        feeMinor: Math.round((totalMinor * PLATFORM_FEE_PERCENT) / 100),
        ...overrides,
      },
    });
  }

  sendTravelerMessage(threadId: string, text: string): Promise<Schemas['Message']> {
    return this.consumer.post('/consumer/threads/{id}/messages', {
      path: { id: threadId },
      body: { id: randomUUID(), text },
    });
  }

  /** Requests a settlement run for two inclusive dates and runs it. */
  async runSettlement(periodStart: string, periodEnd: string): Promise<void> {
    await this.backOffice.post('/back-office/settlement-runs', { body: { periodStart, periodEnd } });
    await this.runJobs();
  }

  updateSettlement(id: string, body: Schemas['SettlementPatch']): Promise<Schemas['Settlement']> {
    return this.backOffice.patch('/back-office/settlements/{id}', { path: { id }, body });
  }
}
