import { randomBytes } from 'node:crypto';
import { cp, mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabase, dropDatabase, withAdminConnection } from '../../dev/backend/database';

/** The state of one server: a database, and a temporary directory of the same name for its photos and log. */
export interface Storage {
  databaseName: string;
  directory: string;
}

/** The prefix of this test run's storage names. Global setup assigns it. */
export function getRunId(): string {
  const runId = process.env.E2E_RUN_ID;
  if (!runId) throw new Error('E2E_RUN_ID is not set, so global setup has not run.');
  return runId;
}

export function createTestStorageName(): string {
  return `${getRunId()}_${randomBytes(4).toString('hex')}`;
}

export function getPhotoDirectory(storage: Storage): string {
  return path.join(storage.directory, 'photos');
}

function getStorage(databaseName: string): Storage {
  return { databaseName, directory: path.join(tmpdir(), databaseName) };
}

/** Creates empty storage, or a copy of `template`, whose server must be stopped. */
export async function createStorage(name: string, template?: Storage): Promise<Storage> {
  const storage = getStorage(name);
  await createDatabase(name, template?.databaseName);
  await rm(storage.directory, { recursive: true, force: true });
  await mkdir(getPhotoDirectory(storage), { recursive: true });
  if (template) await cp(getPhotoDirectory(template), getPhotoDirectory(storage), { recursive: true });
  return storage;
}

export async function listStorages(namePrefix: string): Promise<Storage[]> {
  const { rows } = await withAdminConnection((client) =>
    client.query<{ datname: string }>('SELECT datname FROM pg_database WHERE starts_with(datname, $1)', [namePrefix]),
  );
  return rows.map((row) => getStorage(row.datname));
}

export async function deleteStorage(storage: Storage): Promise<void> {
  await dropDatabase(storage.databaseName);
  await rm(storage.directory, { recursive: true, force: true });
}
