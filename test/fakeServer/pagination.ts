import type { Request } from 'express';

/** The cursor is an offset, which clients cannot tell from the real one. */
export function createPage<Item>(items: Item[], request: Request) {
  const start = Number(request.query.cursor ?? 0);
  const end = start + Number(request.query.limit ?? 30);
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}
