import type { ReactElement } from 'react';

import currencies from '@/constants/currencies.gen.json';

import { SelectField, type SelectFieldProps } from './SelectField';

const OPTIONS = currencies.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));

/** Holds an ISO 4217 code. */
export function CurrencyField(props: SelectFieldProps): ReactElement {
  return <SelectField {...props} options={OPTIONS} />;
}
