import type { components, paths } from './schema.gen';

/** The API's schemas by name, for example `Schemas['Booking']`. */
export type Schemas = components['schemas'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The route templates that have an operation for the method. */
export type Route<M extends Method> = {
  [Template in keyof paths]: paths[Template][M] extends { responses: unknown } ? Template : never;
}[keyof paths];

type Operation<M extends Method, R extends Route<M>> = paths[R][M];

export type PathParameters<M extends Method, R extends Route<M>> =
  Operation<M, R> extends { parameters: { path: infer Parameters } } ? { path: Parameters } : { path?: never };

export type QueryParameters<M extends Method, R extends Route<M>> =
  Operation<M, R> extends { parameters: { query?: infer Parameters } } ? Parameters : never;

export type RequestBody<M extends Method, R extends Route<M>> =
  Operation<M, R> extends { requestBody?: { content: infer Content } }
    ? Content extends { 'application/json': infer Body }
      ? Body
      : FormData
    : never;

export type ResponseBody<M extends Method, R extends Route<M>> =
  Operation<M, R> extends { responses: { 200: { content: infer Content } } | { 201: { content: infer Content } } }
    ? Content[keyof Content]
    : void;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
