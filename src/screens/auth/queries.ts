import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { storeTokens } from '@/stores/authStore';

export async function signIn(credentials: Schemas['Credentials']): Promise<void> {
  await storeTokens(await callApi('post', '/auth/login', { body: credentials }));
}

export async function signUp(credentials: Schemas['Credentials']): Promise<void> {
  await storeTokens(await callApi('post', '/auth/signup', { body: credentials }));
}

export function requestPasswordReset(input: Schemas['ForgotPasswordInput']): Promise<void> {
  return callApi('post', '/auth/forgot', { body: input });
}
