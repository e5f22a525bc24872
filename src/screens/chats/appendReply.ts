/** Adds a saved reply after the typed text, which is never replaced. */
export function appendReply(typedText: string, replyText: string): string {
  return typedText.trim() === '' ? replyText : `${typedText.trimEnd()} ${replyText}`;
}
