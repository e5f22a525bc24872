import axios, { type AxiosRequestConfig } from 'axios';

import { clearTokens, getSignedInState, storeTokens } from '@/stores/authStore';
import { useConnectivityStore } from '@/stores/connectivityStore';

import { ApiError, convertToApiError, hasErrorCode } from './ApiError';
import type { Method, PathParameters, QueryParameters, RequestBody, ResponseBody, Route, Schemas } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

let refreshInFlight: Promise<void> | null = null;

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

/** Turns a URL path that the API returned, such as a photo's, into an absolute URL. */
export function resolveApiUrl(urlPath: string): string {
  return httpClient.getUri({ url: urlPath });
}

type RequestOptions<M extends Method, R extends Route<M>> = PathParameters<M, R> &
  Pick<AxiosRequestConfig, 'onUploadProgress' | 'responseType' | 'timeout' | 'headers'> & {
    query?: QueryParameters<M, R>;
    body?: RequestBody<M, R>;
  };

/** Calls one operation of openapi.yaml. Rejects with an ApiError. */
export function callApi<M extends Method, R extends Route<M>>(
  method: M,
  route: R,
  options?: RequestOptions<M, R>,
): Promise<ResponseBody<M, R>> {
  const { path, query, body, ...config } = options ?? {};
  const url = Object.entries((path ?? {}) as Record<string, string>).reduce<string>(
    (template, [name, value]) => template.replace(`{${name}}`, encodeURIComponent(value)),
    route,
  );
  const request = { ...config, method, url, params: query, data: body };
  return url.startsWith('/auth/') || url === '/healthz' ? sendRequest(request) : sendAuthorizedRequest(request);
}

/**
 * Replaces rejectedAccessToken, with one refresh for all concurrent callers. Only a refused refresh token signs the
 * partner out; a timeout or a 5xx does not.
 */
export function refreshTokens(rejectedAccessToken: string): Promise<void> {
  const tokens = getSignedInState()?.tokens;
  if (tokens?.accessToken !== rejectedAccessToken) return Promise.resolve();
  refreshInFlight ??= rotateTokens(tokens).finally(() => {
    refreshInFlight = null;
  });
  return refreshInFlight;
}

async function rotateTokens(tokens: Schemas['TokenPair']): Promise<void> {
  // The partner may sign out while the request is in flight.
  const isStillCurrent = (): boolean => getSignedInState()?.tokens === tokens;
  try {
    const nextTokens = await callApi('post', '/auth/refresh', { body: { refreshToken: tokens.refreshToken } });
    if (isStillCurrent()) await storeTokens(nextTokens);
  } catch (error) {
    if (hasErrorCode(error, 'unauthorized') && isStillCurrent()) await clearTokens('expired');
    throw error;
  }
}

async function sendAuthorizedRequest<Body>(request: AxiosRequestConfig): Promise<Body> {
  const userId = getSignedInState()?.userId;
  const getAccessToken = (): string => {
    const state = getSignedInState();
    // A retry must never carry the next account's token.
    if (!state || state.userId !== userId) throw new ApiError('unauthorized', 401);
    return state.tokens.accessToken;
  };
  const sendWithToken = (accessToken: string): Promise<Body> =>
    sendRequest({ ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } });

  const accessToken = getAccessToken();
  try {
    return await sendWithToken(accessToken);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
    await refreshTokens(accessToken);
    return sendWithToken(getAccessToken());
  }
}

async function sendRequest<Body>(request: AxiosRequestConfig): Promise<Body> {
  // A response that was already under way when the connection dropped says nothing about a recovery.
  const wasSentOffline = !useConnectivityStore.getState().isOnline;
  try {
    const response = await httpClient.request<Body>(request);
    if (wasSentOffline) useConnectivityStore.setState({ isOnline: true });
    return response.data;
  } catch (cause) {
    const error = convertToApiError(cause);
    const hasResponse = !hasErrorCode(error, 'network');
    if (wasSentOffline || !hasResponse) useConnectivityStore.setState({ isOnline: hasResponse });
    throw error;
  }
}
