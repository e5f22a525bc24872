import { array, boolean, mixed, number, object, string, type InferType } from 'yup';

import type { Schemas } from '@/lib/api/types';

/** Increment it with any change to draftSchema that a stored draft would not satisfy. */
export const DRAFT_FORMAT_VERSION = 1;

const text = string().defined();

const photoSchema = object({
  /** Generated on the phone for a new photo, so that a repeated upload stores nothing new. */
  id: text,
  /** The key of the file on this phone, or null for a photo that came from the server. */
  localKey: text.nullable(),
  url: text,
  thumbnailUrl: text,
});

/** Price and duration are kept as typed, so that a half-typed one survives a restart. */
const valuesSchema = object({
  kind: string<Schemas['OfferingKind']>().defined(),
  title: text,
  description: text,
  category: text,
  durationHours: text,
  durationMinutes: text,
  languages: array(text).defined(),
  photos: array(photoSchema).defined(),
  meetingPoint: object({ lat: number().defined(), lng: number().defined() }).nullable().defined(),
  meetingPointLabel: text,
  timezone: text,
  price: text,
  currency: text,
  minGroup: number().defined(),
  maxGroup: number().defined(),
  cancelPolicy: string<Schemas['CancelPolicy']>().defined(),
  bookingCutoffMin: text,
  instantConfirmation: boolean().defined(),
}).defined();

const draftSchema = object({
  /** The offering's id. */
  id: text,
  /** Edits to a published or paused offering use the same record, but are sent only by the Save button. */
  status: string<Schemas['OfferingStatus']>().defined(),
  /** The server's version on which values are based; 0 until the server has confirmed the offering. */
  version: number().defined(),
  values: valuesSchema,
  hasUnsentChanges: boolean().defined(),
  /** The content of that version. */
  savedContent: mixed<OfferingContent>().nullable().defined(),
  /** Content that was sent without a response. The server may or may not have stored it. */
  unconfirmedContent: mixed<OfferingContent>().nullable().defined(),
  /** Every photo that values has held. Only these are ever deleted, so another phone's photos stay. */
  knownPhotos: array(photoSchema).defined(),
  /** Why the server refused the draft. It is not sent again until the partner acts. */
  failure: object({ isConflict: boolean().defined(), message: text }).nullable().defined(),
}).defined();

export type OfferingContent = Omit<Schemas['OfferingInput'], 'version'>;
export type DraftPhoto = InferType<typeof photoSchema>;
export type OfferingValues = InferType<typeof valuesSchema>;
export type Draft = InferType<typeof draftSchema>;

/** Returns the valid drafts of storedState. A damaged one does not affect the others. */
export function parseStoredDrafts(storedState: unknown): { drafts: Draft[] } {
  const stateSchema = object({ drafts: array().defined() }).defined();
  if (!stateSchema.isValidSync(storedState, { strict: true })) return { drafts: [] };
  return { drafts: storedState.drafts.filter((draft) => draftSchema.isValidSync(draft, { strict: true })) };
}

/** Whether the draft exists only on the phone and holds nothing but defaults. */
export function isBlankDraft({ version, unconfirmedContent, values }: Draft): boolean {
  const typedText = values.title + values.description + values.category + values.price;
  const hasContent = typedText.trim() !== '' || values.photos.length > 0 || values.meetingPoint !== null;
  return version === 0 && unconfirmedContent === null && !hasContent;
}

/** Whether deleting the draft would lose something that the partner entered. */
export function hasUnsentContent(draft: Draft): boolean {
  return draft.hasUnsentChanges && !isBlankDraft(draft);
}

/** Whether the draft uploads by itself. */
export function isWaitingDraft(draft: Draft): boolean {
  return draft.status === 'draft' && hasUnsentContent(draft);
}

export function isSameJson(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}
