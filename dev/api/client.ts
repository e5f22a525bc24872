import type { Method, PathParameters, QueryParameters, RequestBody, ResponseBody, Route } from '@/lib/api/types';

type RequestOptions<M extends Method, R extends Route<M>> = PathParameters<M, R> & {
  query?: QueryParameters<M, R>;
  body?: RequestBody<M, R>;
};

type Operation<M extends Method> = <R extends Route<M>>(
  route: R,
  options?: RequestOptions<M, R>,
) => Promise<ResponseBody<M, R>>;

/** A Node client for the routes of server/openapi.yaml: `client.get('/bookings/{id}', { path: { id } })`. */
export type ApiClient = { [M in Method]: Operation<M> };

interface Authentication {
  getHeaders: () => Record<string, string>;
  /** Called after a 401, before the only retry. */
  refresh?: () => Promise<void>;
}

interface UntypedOptions {
  path?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export class ApiError extends Error {
  constructor(
    request: string,
    readonly status: number,
    readonly body: string,
  ) {
    super(`${request} returned ${status}: ${body}`);
  }
}

function buildUrl(apiUrl: string, route: string, { path = {}, query = {} }: UntypedOptions): URL {
  const url = new URL(apiUrl + route.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(path[name] ?? '')));
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  return url;
}

function encodeBody(body: unknown): FormData | Blob | undefined {
  if (body === undefined || body instanceof FormData) return body;
  return new Blob([JSON.stringify(body)], { type: 'application/json' });
}

/** Sends one request and returns its JSON or text. A status other than 2xx throws an ApiError. */
export async function sendRequest(method: Method, url: URL, body?: unknown, auth?: Authentication): Promise<unknown> {
  const fetchResponse = (): Promise<Response> =>
    fetch(url, { method: method.toUpperCase(), headers: auth?.getHeaders(), body: encodeBody(body) });

  let response = await fetchResponse();
  if (response.status === 401 && auth?.refresh) {
    await response.body?.cancel();
    await auth.refresh();
    response = await fetchResponse();
  }
  const text = await response.text();
  if (!response.ok) throw new ApiError(`${method.toUpperCase()} ${url.pathname}`, response.status, text);
  return response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
}

export function createApiClient(apiUrl: string, auth?: Authentication): ApiClient {
  function createOperation<M extends Method>(method: M): Operation<M> {
    const operation = (route: string, options: UntypedOptions = {}): Promise<unknown> =>
      sendRequest(method, buildUrl(apiUrl, route, options), options.body, auth);
    return operation as Operation<M>;
  }
  return {
    get: createOperation('get'),
    post: createOperation('post'),
    put: createOperation('put'),
    patch: createOperation('patch'),
    delete: createOperation('delete'),
  };
}
