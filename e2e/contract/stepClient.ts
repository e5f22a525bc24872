import { readFileSync } from 'node:fs';
import { io } from 'socket.io-client';
import type { Schemas } from '@/lib/api/types';
import { createApiClient } from '../../dev/api/client';
import { getPhotoPath } from '../../dev/seed/catalog';
import type { Variables } from './records';
import { PHOTO_UPLOAD, type Step } from './scenarios';

const ACK_TIMEOUT_MS = 10_000;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT/;

/** Only the type of these is compared: each server generates its own, or the fake does not keep them. */
const OPAQUE_KEYS = [
  'accessToken',
  'refreshToken',
  'nextCursor',
  'url',
  'thumbnailUrl',
  'photos',
  'activity',
  'detail',
];

interface StepResult {
  outcome: number | string | undefined;
  mediaType?: string;
  body: unknown;
}

/** Signs in to the server at apiUrl, and returns what it answers to each step in a form that both servers share. */
export async function createStepClient(apiUrl: string, credentials: Schemas['Credentials'], records: Variables) {
  const { accessToken, refreshToken } = await createApiClient(apiUrl).post('/auth/login', { body: credentials });
  const variables: Variables = { ...records, refreshToken };
  const socket = io(apiUrl, { transports: ['websocket'], auth: { token: accessToken }, forceNew: true });

  const substituteVariables = (text: string): string =>
    text.replace(/\{(\w+)\}/g, (placeholder, name: string) => variables[name] ?? placeholder);

  const normalizeValue = (key: string, value: unknown): unknown => {
    if (value !== null && OPAQUE_KEYS.includes(key)) return typeof value;
    if (key === 'allowedActions') return [...(value as string[])].sort();
    if (typeof value !== 'string') return value;
    if (UUID_PATTERN.test(value)) return Object.keys(records).find((name) => records[name] === value) ?? 'uuid';
    if (!INSTANT_PATTERN.test(value)) return value;
    // Any other instant is the time of a request.
    return key === 'startsAt' || key === 'endsAt' ? new Date(value).toISOString() : 'instant';
  };

  const encodeBody = (body: object): FormData | Blob => {
    if (body !== PHOTO_UPLOAD)
      return new Blob([substituteVariables(JSON.stringify(body))], { type: 'application/json' });
    const form = new FormData();
    form.append('photoId', substituteVariables('{newId}'));
    form.append('file', new Blob([new Uint8Array(readFileSync(getPhotoPath('fig')))]), 'fig.jpg');
    return form;
  };

  const emitEvent = async (name: string, payload?: object): Promise<StepResult> => {
    const ack: Schemas['SocketAck'] = await socket
      .timeout(ACK_TIMEOUT_MS)
      .emitWithAck(name, JSON.parse(substituteVariables(JSON.stringify(payload))));
    return { outcome: ack.ok ? 'ok' : ack.code, body: JSON.parse(JSON.stringify(ack), normalizeValue) };
  };

  const sendRequest = async (method: string, path: string, body?: object): Promise<StepResult> => {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const response = await fetch(apiUrl + substituteVariables(path), {
      method,
      headers,
      body: body && encodeBody(body),
    });
    const text = await response.text();
    const mediaType = response.headers.get('content-type')?.split(';')[0];
    // The app passes an export on without reading it.
    const isReadByApp = mediaType?.endsWith('json') && !path.includes('/export');
    return { outcome: response.status, mediaType, body: isReadByApp ? JSON.parse(text, normalizeValue) : null };
  };

  return {
    runStep: ([request, , body]: Step): Promise<StepResult> => {
      const [method = '', target = ''] = request.split(' ');
      return method === 'EMIT' ? emitEvent(target, body) : sendRequest(method, target, body);
    },
    close: () => void socket.close(),
  };
}
