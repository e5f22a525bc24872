import { number, string, type NumberSchema, type StringSchema } from 'yup';

import { describeFieldError } from '@/lib/api/errorMessages';
import { countCodePoints } from '@/lib/text';

/** A property of `limits`, which is generated from openapi.yaml. */
export interface TextLimits {
  minLength?: number;
  maxLength: number;
}

/** Validates text as the server does: trimmed, in code points. A minLength makes it required. */
export function createTextSchema({ minLength = 0, maxLength }: TextLimits): StringSchema<string | undefined> {
  return string().test((value = '', context) => {
    const length = countCodePoints(value.trim());
    if (length >= minLength && length <= maxLength) return true;
    const message =
      length > maxLength
        ? describeFieldError({ code: 'too_long', limit: maxLength })
        : describeFieldError({ code: length === 0 ? 'required' : 'too_short', limit: minLength });
    return context.createError({ message });
  });
}

export interface CountLimits {
  minimum: number;
  maximum: number;
}

export function createCountSchema({ minimum, maximum }: CountLimits): NumberSchema<number | undefined> {
  return number()
    .min(minimum, () => describeFieldError({ code: 'too_small', limit: minimum }))
    .max(maximum, () => describeFieldError({ code: 'too_large', limit: maximum }));
}
