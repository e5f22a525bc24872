import type { ReactElement } from 'react';

import timezones from '@/constants/timezones.gen.json';
import { getTimezoneCity } from '@/lib/timezone';

import { SelectField, type SelectFieldProps } from './SelectField';
import type { SelectOption } from './selectOptions';

function createOption(timezone: string, zone?: (typeof timezones)[number]): SelectOption {
  const city = getTimezoneCity(timezone);
  if (!zone) return { value: timezone, label: city };
  return {
    value: timezone,
    label: city === zone.country ? city : `${city}, ${zone.country}`,
    description: zone.name,
    keywords: [zone.id, ...zone.aliases].join(' ').replaceAll('_', ' '),
  };
}

/** For a former name such as Asia/Saigon, or a zone that belongs to no country. */
function createAliasOption(timezone: string): SelectOption {
  const zone = timezones.find(({ aliases }) => aliases.some((alias) => alias === timezone));
  return createOption(timezone, zone);
}

const OPTIONS = timezones
  .map((zone) => createOption(zone.id, zone))
  .sort((left, right) => (left.label < right.label ? -1 : 1));

/** Holds an IANA zone name. */
export function TimezoneField(props: SelectFieldProps): ReactElement {
  return <SelectField {...props} options={OPTIONS} createOption={createAliasOption} />;
}
