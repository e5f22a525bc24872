import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random UUID. Hermes has no crypto.getRandomValues, so the bytes come from expo-crypto. */
export function createId(): string {
  return v4({ random: getRandomBytes(16) });
}
