import { t } from 'i18next';

import { describeFieldError } from '@/lib/api/errorMessages';
import type { Schemas } from '@/lib/api/types';
import type { OfferingValues } from '@/lib/drafts/draft';
import { parseDuration } from '@/lib/duration';
import { parseMoney } from '@/lib/moneyInput';
import { countCodePoints } from '@/lib/text';

const MIN_TITLE_LENGTH = 5;

/** The editor's steps, each with the fields that publishing requires of it. */
export const STEP_FIELDS = {
  basics: ['title', 'description', 'durationHours'],
  photos: ['photos'],
  place: ['meetingPoint', 'meetingPointLabel'],
  price: ['price', 'minGroup', 'maxGroup'],
  dates: ['sessions'],
} as const;

export type Step = keyof typeof STEP_FIELDS;
export const STEPS = Object.keys(STEP_FIELDS) as Step[];

type RequiredField = (typeof STEP_FIELDS)[Step][number];
export type RequirementMessages = Partial<Record<RequiredField, string>>;

const REQUIRED_FIELDS: RequiredField[] = Object.values(STEP_FIELDS).flat();

const FORM_FIELDS_BY_API_FIELD: Record<string, string> = {
  priceMinor: 'price',
  durationMin: 'durationHours',
  'meetingPoint.label': 'meetingPointLabel',
  'meetingPoint.lat': 'meetingPoint',
  'meetingPoint.lng': 'meetingPoint',
  photoIds: 'photos',
};

/**
 * What travelers would miss, by field. The server has the last word; this drives the step indicator, and lets
 * Publish list everything even while another field cannot be sent.
 */
export function findUnmetRequirements(values: OfferingValues, hasFutureSession: boolean): RequirementMessages {
  const titleLength = countCodePoints(values.title.trim());
  const isUnset: Record<RequiredField, boolean> = {
    title: titleLength === 0,
    description: values.description.trim() === '',
    durationHours: parseDuration(values.durationHours, values.durationMinutes) === 0,
    photos: values.photos.length === 0,
    meetingPoint: values.meetingPoint === null,
    meetingPointLabel: values.meetingPoint !== null && values.meetingPointLabel.trim() === '',
    price: parseMoney(values.price, values.currency).amountMinor === 0,
    minGroup: values.minGroup === 0,
    maxGroup: values.maxGroup === 0,
    sessions: !hasFutureSession,
  };
  const messages: RequirementMessages = Object.fromEntries(
    REQUIRED_FIELDS.filter((field) => isUnset[field]).map((field) => [field, t(`editor.required.${field}`)]),
  );
  if (titleLength < MIN_TITLE_LENGTH) {
    messages.title ??= t('editor.errors.titleTooShort', { limit: MIN_TITLE_LENGTH });
  }
  if (values.maxGroup < values.minGroup) messages.maxGroup ??= describeFieldError({ code: 'below_min_group' });
  return messages;
}

export function listCompleteSteps(errors: Partial<Record<RequiredField, unknown>>): Step[] {
  return STEPS.filter((step) => STEP_FIELDS[step].every((field) => errors[field] === undefined));
}

/** The form field and the words for one of the server's field errors. */
export function mapFieldError(error: Schemas['FieldError']): { field: string; message: string } {
  if (error.field === 'file') return { field: 'photos', message: t('editor.errors.photoRejected') };
  if (error.field === 'title' && error.code === 'too_short') {
    return { field: 'title', message: t('editor.errors.titleTooShort', { limit: error.limit }) };
  }
  const field = FORM_FIELDS_BY_API_FIELD[error.field] ?? error.field;
  const missingField = error.code === 'required' && REQUIRED_FIELDS.find((name) => name === field);
  return { field, message: missingField ? t(`editor.required.${missingField}`) : describeFieldError(error) };
}
