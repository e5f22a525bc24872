import { Router } from 'express';

import { createPage } from '../pagination';
import { findById } from '../problem';
import { storeMessage } from '../socketServer';
import type { FakeState } from '../state';

export function createChatRoutes(state: FakeState) {
  return Router()
    .get('/threads', (request, response) => {
      const { unread, hasMessages } = request.query;
      const threads = state.threads.filter(
        (thread) =>
          (unread !== 'true' || thread.unreadForPartner > 0) && (hasMessages !== 'true' || thread.lastMessage),
      );
      response.json(createPage(threads, request));
    })
    .get('/threads/:id', ({ params }, response) => response.json(findById(state.threads, params.id)))
    .get('/threads/:id/messages', (request, response) => {
      const thread = findById(state.threads, request.params.id);
      response.json(createPage(state.messages.filter(({ threadId }) => threadId === thread.id).reverse(), request));
    })
    .post('/sessions/:id/messages', ({ params, body }, response) => {
      const threads = state.threads.filter(
        ({ bookingId, closedAt }) => !closedAt && findById(state.bookings, bookingId).sessionId === params.id,
      );
      threads.forEach((thread) => storeMessage(state, { ...body, threadId: thread.id }, 'partner'));
      response.json({ recipientCount: threads.length });
    })
    .get('/saved-replies', (_request, response) => response.json({ items: state.savedReplies }))
    .put('/saved-replies/:id', ({ params, body }, response) => {
      const reply = { id: params.id, title: body.title.trim(), text: body.text.trim() };
      const storedReply = state.savedReplies.find(({ id }) => id === reply.id);
      if (storedReply) Object.assign(storedReply, reply);
      else state.savedReplies.push(reply);
      response.json(reply);
    })
    .delete('/saved-replies/:id', ({ params }, response) => {
      state.savedReplies = state.savedReplies.filter(({ id }) => id !== params.id);
      response.sendStatus(204);
    });
}
