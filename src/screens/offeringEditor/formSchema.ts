import { t } from 'i18next';
import { array, object, string, type TestContext, type ValidationError } from 'yup';

import { describeFieldError } from '@/lib/api/errorMessages';
import { limits } from '@/lib/api/limits.gen';
import { formatDuration, parseDuration } from '@/lib/duration';
import { createCountSchema, createTextSchema } from '@/lib/form/fieldSchemas';
import { formatMoney } from '@/lib/money';
import { formatMoneyInput, parseMoney } from '@/lib/moneyInput';

const inputLimits = limits.OfferingInput;
const EXAMPLE_PRICE_MINOR = 1250;

function checkPrice(text = '', { parent: { currency }, createError }: TestContext): true | ValidationError {
  const { amountMinor = 0, error } = parseMoney(text, currency);
  const { maximum } = inputLimits.priceMinor;
  if (!error && amountMinor <= maximum) return true;
  const message = t(`editor.errors.price.${error ?? 'too_large'}`, {
    currency,
    example: formatMoneyInput(EXAMPLE_PRICE_MINOR, currency),
    limit: formatMoney(maximum, currency, { omitZeroFraction: true }),
  });
  return createError({ message });
}

function checkDuration(hoursText = '', { parent, createError }: TestContext): true | ValidationError {
  const minuteCount = parseDuration(hoursText, parent.durationMinutes ?? '');
  const { maximum } = inputLimits.durationMin;
  if (minuteCount === null) return createError({ message: t('editor.errors.durationInvalid') });
  if (minuteCount <= maximum) return true;
  return createError({ message: t('editor.errors.durationTooLong', { limit: formatDuration(maximum) }) });
}

/** What even a draft must satisfy to be sent. Formik passes an empty text as undefined. */
export const offeringSchema = object({
  title: createTextSchema(inputLimits.title),
  description: createTextSchema(inputLimits.description),
  category: createTextSchema(inputLimits.category),
  durationHours: string().test(checkDuration),
  languages: array().max(inputLimits.languages.maxItems, ({ max }) =>
    describeFieldError({ code: 'too_many', limit: max }),
  ),
  meetingPointLabel: createTextSchema(limits.MeetingPointInput.label),
  price: string().test(checkPrice),
  minGroup: createCountSchema(inputLimits.minGroup),
  maxGroup: createCountSchema(inputLimits.maxGroup),
});
