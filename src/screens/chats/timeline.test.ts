import { createMessageFixture } from '@test/chatFixtures';

import { buildTimeline } from './timeline';

test('a day starts at midnight in the offering’s timezone', () => {
  const messages = ['2027-06-12T15:10:00Z', '2027-06-12T15:00:00Z', '2027-06-12T14:59:00Z'].map((sentAt) =>
    createMessageFixture({ sentAt }),
  );

  const entries = buildTimeline(messages, [], 'Asia/Tokyo');

  expect(entries.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([false, true, true]);
});

test('outbox messages come last, and one that the server has stored appears once', () => {
  const storedMessage = createMessageFixture({ id: 'first', senderRole: 'partner' });
  const { threadId, text, sentAt: createdAt } = storedMessage;
  const outbox = ['first', 'second', 'third'].map((id) => ({ id, threadId, text, createdAt }));

  const entries = buildTimeline([storedMessage], outbox, 'UTC');

  expect(entries.map(({ id }) => id)).toEqual(['third', 'second', 'first']);
  expect(entries[2]?.message).toBe(storedMessage);
});
