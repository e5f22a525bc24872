import { create } from 'zustand';

import type { Schemas } from '@/lib/api/types';

import { createAccountStore } from './createAccountStore';

/** A message that the server has not acknowledged. Its id stays the same for each attempt. */
export type OutgoingMessage = Schemas['MessageSendPayload'] & { createdAt: string };

export const useChatStore = createAccountStore('chats', 1, {
  /** The composer's text by thread id. */
  composerTexts: {} as Record<string, string>,
  outbox: [] as OutgoingMessage[],
});

/** The outbox messages with an attempt under way. Any other has failed, as has each one after a restart. */
export const useSendingStore = create(() => ({ sendingIds: [] as string[] }));

/** The thread that is on screen while the app is in the foreground. */
export const useVisibleThreadStore = create(() => ({ threadId: null as string | null }));

export function setComposerText(threadId: string, text: string): void {
  const composerTexts = { ...useChatStore.getState().composerTexts, [threadId]: text };
  if (text === '') delete composerTexts[threadId];
  useChatStore.setState({ composerTexts });
}

export function addOutgoingMessage(message: OutgoingMessage): void {
  useChatStore.setState(({ outbox }) => ({ outbox: [...outbox, message] }));
}

export function removeOutgoingMessage(messageId: string): void {
  useChatStore.setState(({ outbox }) => ({ outbox: outbox.filter(({ id }) => id !== messageId) }));
}

export function setIsSending(messageId: string, isSending: boolean): void {
  const otherIds = useSendingStore.getState().sendingIds.filter((id) => id !== messageId);
  useSendingStore.setState({ sendingIds: isSending ? [...otherIds, messageId] : otherIds });
}
