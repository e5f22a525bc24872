import type { Coordinates } from '@/services/types';

/** About one metre. */
const COORDINATE_DECIMALS = 5;

/** "43.14470, -4.81220", the form that map apps accept in any locale. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMALS)).join(', ');
}
