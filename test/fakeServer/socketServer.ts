import { randomUUID } from 'node:crypto';
import type { Server as HttpServer } from 'node:http';

import { Server } from 'socket.io';

import type { Schemas } from '@/lib/api/types';

import { findById, ProblemError } from './problem';
import type { FakeState } from './state';
import type { TokenIssuer } from './tokens';

/** Stores each id once per thread. state.messages runs from the oldest message to the newest. */
export function storeMessage(
  state: FakeState,
  { threadId, id, text }: Schemas['MessageSendPayload'],
  senderRole: Schemas['SenderRole'],
): Schemas['Message'] {
  const thread = findById(state.threads, threadId);
  const storedMessage = state.messages.find((message) => message.threadId === threadId && message.id === id);
  if (storedMessage && storedMessage.text !== text) throw new ProblemError(409, 'id_conflict');
  if (storedMessage) return storedMessage;
  if (thread.closedAt) throw new ProblemError(409, 'thread_closed');

  const message = { id, threadId, senderRole, text, sentAt: new Date().toISOString(), readAt: null };
  state.messages.push(message);
  Object.assign(thread, { lastMessage: message, lastMessageAt: message.sentAt });
  if (senderRole === 'traveler') thread.unreadForPartner += 1;
  return message;
}

/** A Socket.IO stand-in on httpServer that plays the traveler. */
export function attachSocketServer(httpServer: HttpServer, state: FakeState, tokens: TokenIssuer) {
  const io = new Server(httpServer, { transports: ['websocket'], serveClient: false });
  let sendErrorCode: Schemas['ErrorCode'] | null = null;

  const markRead = (threadId: string, readerRole: Schemas['SenderRole'], messageId: string) => {
    const readAt = new Date().toISOString();
    const messages = state.messages.filter((message) => message.threadId === threadId);
    for (const message of messages.slice(0, messages.findIndex(({ id }) => id === messageId) + 1)) {
      if (message.senderRole !== readerRole) message.readAt ??= readAt;
    }
    const unreadMessages = messages.filter((message) => message.senderRole === 'traveler' && !message.readAt);
    findById(state.threads, threadId).unreadForPartner = unreadMessages.length;
    io.emit('message:read', { threadId, messageId, readerRole, readAt });
  };

  io.use((socket, next) => {
    next(tokens.accessTokens.has(socket.handshake.auth.token) ? undefined : new Error('unauthorized'));
  });
  io.on('connection', (socket) => {
    const addHandler = <Payload>(name: string, handle: (payload: Payload) => Schemas['Message'] | void) =>
      socket.on(name, (payload: Payload, acknowledge: (ack: Schemas['SocketAck']) => void) => {
        try {
          acknowledge({ ok: true, message: handle(payload) ?? undefined });
        } catch (error) {
          if (!(error instanceof ProblemError)) throw error;
          acknowledge({ ok: false, code: error.code });
        }
      });

    addHandler<Schemas['ThreadJoinPayload']>('thread:join', ({ threadId }) => void findById(state.threads, threadId));
    addHandler<Schemas['MessageReadPayload']>('message:read', ({ threadId, messageId }) =>
      markRead(threadId, 'partner', messageId),
    );
    addHandler<Schemas['MessageSendPayload']>('message:send', (payload) => {
      if (sendErrorCode) throw new ProblemError(500, sendErrorCode);
      const message = storeMessage(state, payload, 'partner');
      io.emit('message:new', message);
      return message;
    });
  });

  return {
    countSockets: () => io.sockets.sockets.size,
    emit: (name: string, payload: unknown) => void io.emit(name, payload),
    /** Refuses every `message:send` with code, until it is called with null. */
    refuseSends: (code: Schemas['ErrorCode'] | null) => void (sendErrorCode = code),
    /** What the Go server does when a token expires or is revoked. */
    closeTransports: () => io.sockets.sockets.forEach((socket) => socket.conn.close(true)),
    sendTravelerMessage: (threadId: string, text: string) => {
      const { bookingId, travelerFirstName, offeringTitle } = findById(state.threads, threadId);
      io.emit('message:new', storeMessage(state, { threadId, id: randomUUID(), text }, 'traveler'));
      const type = 'message_received';
      io.emit('notification:new', { type, threadId, bookingId, travelerFirstName, offeringTitle, text });
    },
    readAsTraveler: (threadId: string) =>
      markRead(threadId, 'traveler', findById(state.threads, threadId).lastMessage?.id ?? ''),
    close: () => void io.engine.close(),
  };
}

export type SocketServer = ReturnType<typeof attachSocketServer>;
