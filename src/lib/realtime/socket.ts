import { AppState } from 'react-native';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';

import { ApiError } from '@/lib/api/ApiError';
import { refreshTokens, resolveApiUrl } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { probeServer } from '@/lib/connectivityMonitor';
import { getSignedInState } from '@/stores/authStore';
import { useConnectivityStore, useIsOnline } from '@/stores/connectivityStore';

interface ServerEvents {
  'message:new'(message: Schemas['Message']): void;
  'message:read'(event: Schemas['MessageReadEvent']): void;
  'thread:closed'(event: Schemas['ThreadClosedEvent']): void;
  'booking:updated'(event: Schemas['BookingUpdatedEvent']): void;
  'offering:updated'(event: Schemas['OfferingUpdatedEvent']): void;
  'settlement:updated'(event: Schemas['SettlementUpdatedEvent']): void;
  'notification:new'(notification: Schemas['PartnerNotification']): void;
}

interface ClientPayloads {
  'thread:join': Schemas['ThreadJoinPayload'];
  'message:send': Schemas['MessageSendPayload'];
  'message:read': Schemas['MessageReadPayload'];
}

type ClientEvents = Record<
  keyof ClientPayloads,
  (payload: ClientPayloads[keyof ClientPayloads], acknowledge: (ack: Schemas['SocketAck']) => void) => void
>;

export type PartnerSocket = Socket<ServerEvents, ClientEvents>;

const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 10_000;
const ACK_TIMEOUT_MS = 10_000;

const useSocketStore = create<{ connectedSocket: PartnerSocket | null }>(() => ({ connectedSocket: null }));

/** A socket notices a lost network only at its next heartbeat, so the connectivity state counts too. */
export function useIsConnected(): boolean {
  const hasSocket = useSocketStore((state) => state.connectedSocket !== null);
  return useIsOnline() && hasSocket;
}

/** Rejects with an ApiError: the acknowledgement's code, or `network` if none arrives. Nothing is buffered. */
export async function emitEvent<Name extends keyof ClientPayloads>(
  name: Name,
  payload: ClientPayloads[Name],
): Promise<Schemas['SocketAck']> {
  const ack = await useSocketStore
    .getState()
    .connectedSocket?.timeout(ACK_TIMEOUT_MS)
    .emitWithAck<keyof ClientPayloads>(name, payload)
    .catch(() => undefined);
  if (!ack?.ok) throw new ApiError(ack?.code ?? 'network', 0);
  return ack;
}

/** After the background or an outage the connection may be dead without knowing it, or deep in its backoff. */
function subscribeToResume(onResume: () => void): () => void {
  let wasInBackground = false;
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' && wasInBackground) onResume();
    if (state !== 'inactive') wasInBackground = state === 'background';
  });
  const unsubscribeFromConnectivity = useConnectivityStore.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) onResume();
  });
  return () => {
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
  };
}

/** Connects as the signed-in partner, and stays connected until `close` is called. */
export function openSocket(): { socket: PartnerSocket; close(): void } {
  let handshakeToken = '';
  let refusalCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  // io() would read a path in the API's address as a namespace.
  const { origin, pathname } = new URL(resolveApiUrl('/socket.io/'));
  const socket: PartnerSocket = io(origin, {
    path: pathname,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: (provideAuth) => {
      handshakeToken = getSignedInState()?.tokens.accessToken ?? '';
      provideAuth({ token: handshakeToken });
    },
  });

  const reconnectSocket = (): void => {
    clearTimeout(retryTimer);
    socket.disconnect().connect();
  };

  // The library retries a failed transport, but neither a refused handshake nor a disconnect by the server.
  const retryAfterRefusal = async (code?: string): Promise<void> => {
    // A refused refresh signs out, which closes the socket. After any other failure the next refusal tries again.
    if (code === 'unauthorized') await refreshTokens(handshakeToken).catch(() => undefined);
    if (isClosed || socket.active) return;
    clearTimeout(retryTimer);
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * (2 ** refusalCount - 1), MAX_RECONNECT_DELAY_MS);
    refusalCount += 1;
    retryTimer = setTimeout(reconnectSocket, delayMs);
  };

  socket.on('connect', () => {
    refusalCount = 0;
    useSocketStore.setState({ connectedSocket: socket });
  });
  socket.on('disconnect', (reason) => {
    useSocketStore.setState({ connectedSocket: null });
    if (reason === 'io server disconnect') void retryAfterRefusal();
  });
  socket.on('connect_error', (error) => {
    if (socket.active) probeServer();
    else void retryAfterRefusal(error.message);
  });
  const unsubscribeFromResume = subscribeToResume(reconnectSocket);

  const close = (): void => {
    isClosed = true;
    clearTimeout(retryTimer);
    unsubscribeFromResume();
    socket.disconnect();
  };
  return { socket, close };
}
