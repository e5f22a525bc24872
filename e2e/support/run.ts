import { tmpdir } from 'node:os';
import path from 'node:path';

/** The prefix of this test run's databases and the name of its temporary directory. Global setup assigns it. */
export function getRunId(): string {
  const runId = process.env.E2E_RUN_ID;
  if (!runId) throw new Error('E2E_RUN_ID is not set, so global setup has not run.');
  return runId;
}

export function getRunPath(...segments: string[]): string {
  return path.join(tmpdir(), getRunId(), ...segments);
}
