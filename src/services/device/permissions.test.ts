import type { PermissionResponse } from 'expo';

import { convertToPermissionStatus } from './permissions';

test.each([
  ['granted', 'granted', true, true, 'granted'],
  ['never requested', 'undetermined', false, true, 'undetermined'],
  ['refused once on Android', 'denied', false, true, 'undetermined'],
  ['refused with "don’t ask again"', 'denied', false, false, 'denied'],
  ['held while notifications are switched off', 'denied', true, true, 'denied'],
])('maps a permission that is %s', (_description, status, granted, canAskAgain, expected) => {
  const response = { status, granted, canAskAgain, expires: 'never' } as PermissionResponse;
  expect(convertToPermissionStatus(response)).toBe(expected);
});
