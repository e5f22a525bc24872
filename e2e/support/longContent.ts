import { addHours } from 'date-fns/addHours';
import type { Schemas } from '@/lib/api/types';
import type { TestData } from './testData';

const NAMES = ['Maximiliane-Charlotte', 'Tunde', 'Zoë', '민준', 'Bartholomew', 'Ife', 'Søren', 'Guadalupe'];

/** A request of 40 participants for an offering with an 80-character title and a seven-digit price. */
export async function createLongBooking(
  data: TestData,
  startsAt = addHours(new Date(), 1),
): Promise<Schemas['ConsumerBooking']> {
  const { session } = await data.createPublishedOffering({
    title: 'Sunrise Trek across the Mount Batur Caldera with Hot Springs and Coffee Tastings',
    currency: 'IDR',
    priceMinor: 125_000_000,
    maxGroup: 40,
    capacity: 40,
    startsAt,
  });
  const participantNames = Array.from({ length: 5 }, () => NAMES).flat();
  return data.createPendingBooking(session, { participantNames });
}
