import languages from '@/constants/languages.gen.json';
import type { Schemas } from '@/lib/api/types';
import { createId } from '@/lib/createId';
import type { Draft, OfferingContent, OfferingValues } from '@/lib/drafts/draft';
import { MINUTES_PER_HOUR, parseDuration } from '@/lib/duration';
import { deviceLocale } from '@/lib/locale';
import { formatMoneyInput, parseMoney } from '@/lib/moneyInput';

export function createDefaultValues(profile: Schemas['PartnerProfile']): OfferingValues {
  const [phoneLanguage] = deviceLocale.languageTag.split('-');
  return {
    kind: profile.partnerType === 'event_organizer' ? 'event' : 'experience',
    title: '',
    description: '',
    category: '',
    durationHours: '2',
    durationMinutes: '',
    languages: languages.map(({ tag }) => tag).filter((tag) => tag === phoneLanguage),
    photos: [],
    meetingPoint: null,
    meetingPointLabel: '',
    timezone: profile.timezone,
    price: '',
    currency: profile.currency,
    minGroup: 1,
    maxGroup: 10,
    cancelPolicy: 'flexible',
    bookingCutoffMin: '0',
    instantConfirmation: false,
  };
}

/** A draft that the server does not know yet. */
export function createLocalDraft(values: OfferingValues): Draft {
  return {
    id: createId(),
    status: 'draft',
    version: 0,
    values,
    hasUnsentChanges: true,
    savedContent: null,
    unconfirmedContent: null,
    knownPhotos: values.photos,
    failure: null,
  };
}

export function createDraftFromOffering(offering: Schemas['Offering']): Draft {
  const { id, status, version } = offering;
  const values = convertOfferingToValues(offering);
  const savedContent = convertValuesToContent(values);
  return { ...createLocalDraft(values), id, status, version, savedContent, hasUnsentChanges: false };
}

function convertOfferingToValues(offering: Schemas['Offering']): OfferingValues {
  const { durationMin, meetingPoint } = offering;
  return {
    kind: offering.kind,
    title: offering.title,
    description: offering.description,
    category: offering.category,
    durationHours: String(Math.floor(durationMin / MINUTES_PER_HOUR) || ''),
    durationMinutes: String(durationMin % MINUTES_PER_HOUR || ''),
    languages: offering.languages,
    photos: offering.photoDetails.map((photo) => ({ ...photo, localKey: null })),
    meetingPoint: meetingPoint && { lat: meetingPoint.lat, lng: meetingPoint.lng },
    meetingPointLabel: meetingPoint?.label ?? '',
    timezone: offering.timezone,
    price: formatMoneyInput(offering.priceMinor, offering.currency),
    currency: offering.currency,
    minGroup: offering.minGroup,
    maxGroup: offering.maxGroup,
    cancelPolicy: offering.cancelPolicy,
    bookingCutoffMin: String(offering.bookingCutoffMin),
    instantConfirmation: offering.instantConfirmation,
  };
}

/** Expects values that satisfy offeringSchema. */
export function convertValuesToContent(values: OfferingValues): OfferingContent {
  return {
    kind: values.kind,
    title: values.title.trim(),
    description: values.description.trim(),
    category: values.category.trim(),
    durationMin: parseDuration(values.durationHours, values.durationMinutes) ?? 0,
    languages: values.languages,
    meetingPoint: values.meetingPoint && { ...values.meetingPoint, label: values.meetingPointLabel.trim() },
    timezone: values.timezone,
    priceMinor: parseMoney(values.price, values.currency).amountMinor ?? 0,
    currency: values.currency,
    minGroup: values.minGroup,
    maxGroup: values.maxGroup,
    cancelPolicy: values.cancelPolicy,
    bookingCutoffMin: Number(values.bookingCutoffMin),
    instantConfirmation: values.instantConfirmation,
  };
}
