import { clearAccountStorage } from '@/lib/accountStorage';
import { callApi } from '@/lib/api/client';
import type { Photos } from '@/services/types';
import { clearTokens, getSignedInState, type SignOutReason } from '@/stores/authStore';
import { clearDrafts } from '@/stores/draftStore';

/** Removes the account's data from the phone. The socket and the notifications follow the auth state. */
export async function clearLocalAccount(userId: string, reason: SignOutReason, photos: Photos): Promise<void> {
  // The draft store is readable only while its account is signed in.
  await clearDrafts(photos);
  await Promise.all([clearTokens(reason), clearAccountStorage(userId)]);
}

/** Does not wait for the server. If the revocation fails, the discarded refresh token is left to expire. */
export async function signOut(photos: Photos): Promise<void> {
  const state = getSignedInState();
  if (!state) return;
  callApi('post', '/auth/logout', { body: { refreshToken: state.tokens.refreshToken } }).catch(() => undefined);
  await clearLocalAccount(state.userId, 'requested', photos);
}
