import { addHours } from 'date-fns/addHours';
import type { Schemas } from '@/lib/api/types';
import type { Partner } from '../../dev/api/partner';
import type { BookingOverrides, Platform } from '../../dev/api/platform';
import { CATALOG, getPhotoPath, type PhotoName } from '../../dev/seed/catalog';

type DraftOptions = Partial<Schemas['OfferingInput']> & { photos?: PhotoName[] };
type SessionOptions = { startsAt?: Date; capacity?: number };

interface PublishedOffering {
  offering: Schemas['Offering'];
  session: Schemas['Session'];
}

/** Creates one partner's records through the real API. */
export class TestData {
  constructor(
    private readonly platform: Platform,
    private readonly partner: Partner,
  ) {}

  /** A complete draft of "High Ridge Guided Hike" (EUR 45, 4 hours, groups of 1 to 8, one photo) with no session. */
  createDraft({ photos = ['ridge'], ...overrides }: DraftOptions = {}): Promise<Schemas['Offering']> {
    return this.partner.createDraft({ ...CATALOG.ridge.input, ...overrides }, photos.map(getPhotoPath));
  }

  /** By default the session has 12 seats and starts 48 hours after the server's time. */
  createSession(offering: Schemas['Offering'], options: SessionOptions = {}): Promise<Schemas['Session']> {
    const { startsAt = addHours(this.platform.getTime(), 48), capacity } = options;
    return this.partner.createSession(offering, startsAt, capacity);
  }

  async createPublishedOffering(options: DraftOptions & SessionOptions = {}): Promise<PublishedOffering> {
    const { startsAt, capacity, ...draftOptions } = options;
    const draft = await this.createDraft(draftOptions);
    const session = await this.createSession(draft, { startsAt, capacity });
    return { offering: await this.partner.api.post('/offerings/{id}/publish', { path: { id: draft.id } }), session };
  }

  /** By default Hannah books for one person. */
  createPendingBooking(session: Schemas['Session'], overrides?: BookingOverrides): Promise<Schemas['ConsumerBooking']> {
    return this.platform.createBooking(session, overrides);
  }

  async createConfirmedBooking(
    session: Schemas['Session'],
    overrides?: BookingOverrides,
  ): Promise<Schemas['ConsumerBooking']> {
    const booking = await this.createPendingBooking(session, overrides);
    const { status } = await this.partner.api.post('/bookings/{id}/accept', { path: { id: booking.id } });
    return { ...booking, status };
  }

  /** The booking as the server now has it. */
  getBooking(id: string): Promise<Schemas['Booking']> {
    return this.partner.api.get('/bookings/{id}', { path: { id } });
  }
}
