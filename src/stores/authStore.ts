import { jwtDecode } from 'jwt-decode';
import { object, string } from 'yup';
import { create } from 'zustand';

import type { Schemas } from '@/lib/api/types';
import type { TokenStorage } from '@/services/types';

interface SignedInState {
  status: 'signedIn';
  userId: string;
  tokens: Schemas['TokenPair'];
}

/** `expired` is a forced sign-out, which keeps the account's drafts. */
export type SignOutReason = 'requested' | 'deletionRequested' | 'accountDeleted' | 'expired';

type AuthState = { status: 'loading' } | { status: 'signedOut'; reason?: SignOutReason } | SignedInState;

const storedTokensSchema = object({ accessToken: string().required(), refreshToken: string().required() });

export const useAuthStore = create<AuthState>(() => ({ status: 'loading' }));

let tokenStorage: TokenStorage;

export async function restoreTokens(storage: TokenStorage): Promise<void> {
  tokenStorage = storage;
  try {
    const tokens = storedTokensSchema.validateSync(JSON.parse((await storage.load()) ?? 'null'));
    useAuthStore.setState(createSignedInState(tokens), true);
  } catch {
    // Nothing is stored, or the keychain entry is unreadable.
    useAuthStore.setState({ status: 'signedOut' }, true);
  }
}

export async function storeTokens(tokens: Schemas['TokenPair']): Promise<void> {
  useAuthStore.setState(createSignedInState(tokens), true);
  await tokenStorage.save(JSON.stringify(tokens));
}

export async function clearTokens(reason: SignOutReason): Promise<void> {
  useAuthStore.setState({ status: 'signedOut', reason }, true);
  await tokenStorage.clear();
}

export function getSignedInState(): SignedInState | null {
  const state = useAuthStore.getState();
  return state.status === 'signedIn' ? state : null;
}

export function useUserId(): string | null {
  return useAuthStore((state) => (state.status === 'signedIn' ? state.userId : null));
}

function createSignedInState(tokens: Schemas['TokenPair']): SignedInState {
  return { status: 'signedIn', userId: jwtDecode<{ sub: string }>(tokens.accessToken).sub, tokens };
}
