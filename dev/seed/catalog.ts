import path from 'node:path';
import type { Schemas } from '@/lib/api/types';

export const TIMEZONE = 'Europe/Madrid';

export const PROFILE: Schemas['ProfileInput'] = {
  businessName: 'Picos Trails',
  partnerType: 'tour_operator',
  phone: '+34 612 34 56 78',
  currency: 'EUR',
  timezone: TIMEZONE,
};

export type PhotoName = 'ridge' | 'meadow' | 'stream' | 'sunset' | 'fig' | 'brushes' | 'wine';

export function getPhotoPath(name: PhotoName): string {
  return path.join(__dirname, 'photos', `${name}.jpg`);
}

interface CatalogEntry {
  input: Schemas['OfferingInput'];
  photos: PhotoName[];
  capacity: number;
}

const COMMON_INPUT = {
  version: 0,
  kind: 'experience',
  currency: 'EUR',
  timezone: TIMEZONE,
  minGroup: 1,
  maxGroup: 8,
  languages: ['en', 'es'],
  cancelPolicy: 'moderate',
} satisfies Partial<Schemas['OfferingInput']>;

export const CATALOG = {
  ridge: {
    photos: ['ridge', 'meadow', 'stream'],
    capacity: 12,
    input: {
      ...COMMON_INPUT,
      title: 'High Ridge Guided Hike',
      description:
        'Ride the cable car to 1,850 m and follow the old miners’ path under the limestone walls of the central massif. We walk 9 km at an easy pace and often see chamois and griffon vultures.\n\nPoles and the cable car ticket are included. Bring boots, a warm layer and a litre of water.',
      category: 'Hiking',
      priceMinor: 4500,
      durationMin: 240,
      meetingPoint: { label: 'Cable car station, Fuente Dé', lat: 43.1445, lng: -4.8121 },
    },
  },
  sunset: {
    photos: ['sunset', 'meadow'],
    capacity: 20,
    input: {
      ...COMMON_INPUT,
      kind: 'event',
      title: 'Summit Sunset Walk',
      description:
        'A short climb above the lakes for the last light, with hot chocolate at the top. We come down by headlamp, which we lend.',
      category: 'Hiking',
      priceMinor: 3200,
      durationMin: 150,
      cancelPolicy: 'flexible',
      meetingPoint: { label: 'Lakes car park, Covadonga', lat: 43.2767, lng: -4.9847 },
    },
  },
  tasting: {
    photos: ['fig', 'wine'],
    capacity: 12,
    input: {
      ...COMMON_INPUT,
      title: 'Cheese and Fig Tasting',
      description: 'Five cave-aged cheeses from the valley, with figs, honey and a glass of local wine.',
      category: 'Food and drink',
      priceMinor: 3800,
      durationMin: 90,
      languages: ['en', 'es', 'fr'],
      cancelPolicy: 'strict',
      bookingCutoffMin: 120,
      meetingPoint: { label: 'Market square, Potes', lat: 43.1536, lng: -4.6236 },
    },
  },
  forest: {
    photos: ['stream'],
    capacity: 14,
    input: {
      ...COMMON_INPUT,
      title: 'Forest Stream Walk',
      description: 'A shaded, almost level walk past pools and small waterfalls. It suits children from five years.',
      category: 'Nature',
      priceMinor: 2800,
      durationMin: 120,
      cancelPolicy: 'flexible',
      meetingPoint: { label: 'Roman bridge, Cangas de Onís', lat: 43.35, lng: -5.1321 },
    },
  },
  painting: {
    photos: ['brushes', 'meadow'],
    capacity: 12,
    input: {
      ...COMMON_INPUT,
      title: 'Open-Air Painting Morning',
      description:
        'Paint the peaks with a local artist. Easels, paper and paints are provided, and beginners are welcome.',
      category: 'Arts and crafts',
      priceMinor: 4000,
      durationMin: 180,
      meetingPoint: { label: 'Church green, Mogrovejo', lat: 43.1466, lng: -4.7097 },
    },
  },
  meadow: {
    photos: ['meadow'],
    capacity: 12,
    input: {
      ...COMMON_INPUT,
      title: 'Shepherds’ Meadow Picnic',
      description: 'An hour’s walk to the high pastures, and lunch outside a shepherd’s hut.',
      category: 'Nature',
      priceMinor: 2400,
      durationMin: 180,
      meetingPoint: { label: 'Village fountain, Sotres', lat: 43.2327, lng: -4.7487 },
    },
  },
  music: {
    photos: ['wine'],
    capacity: 30,
    input: {
      ...COMMON_INPUT,
      kind: 'event',
      title: 'Wine and Folk Music Night',
      description: 'Three Liébana wines and live music in a village cellar.',
      category: 'Food and drink',
      priceMinor: 2600,
      durationMin: 120,
    },
  },
} satisfies Record<string, CatalogEntry>;

export type OfferingKey = keyof typeof CATALOG;

export const SAVED_REPLIES: Schemas['SavedReplyInput'][] = [
  { title: 'Meeting point', text: 'Look for the orange flag. Please arrive ten minutes early.' },
  { title: 'What to bring', text: 'Boots, a warm layer, a rain jacket and a litre of water each. We lend poles.' },
  { title: 'Running late', text: 'No problem, we can wait ten minutes. Message us when you have parked.' },
];
