import type { Schemas } from '@/lib/api/types';

/** A route throws this to answer with a problem. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorCode'],
    readonly errors?: Schemas['FieldError'][],
  ) {
    super(`fake server answers ${status} ${code}`);
  }
}

export function findById<Item extends { id: string }>(items: Item[], id: unknown): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new ProblemError(404, 'not_found');
  return item;
}
