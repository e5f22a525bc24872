// Seeding takes far longer than copying, so tests and consecutive runs copy one seeded template.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { withAdminConnection } from '../../dev/backend/database';
import { DATABASE_URL, ROOT_DIRECTORY } from '../../dev/backend/settings';
import { getLocalDate } from '../../dev/seed/plan';
import { seedDemoAccount } from '../../dev/seed/seed';
import { Backend } from './backend';
import { createStorage, deleteStorage, listStorages, type Storage } from './storage';

const TEMPLATE_PREFIX = 'daymark_e2e_template_';
const SOURCE_DIRECTORIES = ['server/migrations', 'dev/seed'];
// The seed's next session starts at least this long after seeding.
const MAX_TEMPLATE_AGE_MS = 30 * 60_000;

/** The name changes with the schema, the seed, the date, and the server, since its directory is per machine. */
function getTemplateName(): string {
  const hash = createHash('sha256').update(getLocalDate(new Date())).update(DATABASE_URL);
  for (const directory of SOURCE_DIRECTORIES.map((name) => path.join(ROOT_DIRECTORY, name))) {
    const files = readdirSync(directory, { withFileTypes: true }).filter((entry) => entry.isFile());
    for (const file of files) hash.update(readFileSync(path.join(directory, file.name)));
  }
  return TEMPLATE_PREFIX + hash.digest('hex').slice(0, 12);
}

function getMarkerPath(template: Storage): string {
  return path.join(template.directory, 'seed-complete');
}

function isUsable(template: Storage): boolean {
  const completedAtMs = statSync(getMarkerPath(template), { throwIfNoEntry: false })?.mtimeMs ?? 0;
  return Date.now() - completedAtMs < MAX_TEMPLATE_AGE_MS;
}

async function prepareTemplate(): Promise<Storage> {
  const name = getTemplateName();
  for (const template of await listStorages(TEMPLATE_PREFIX)) {
    if (!isUsable(template)) await deleteStorage(template);
    else if (template.databaseName === name) return template;
  }
  const backend = await Backend.start(await createStorage(name));
  await seedDemoAccount(backend).finally(() => backend.close());
  writeFileSync(getMarkerPath(backend.storage), '');
  return backend.storage;
}

/** Creates storage that holds the demo account. */
export function createSeededStorage(name: string): Promise<Storage> {
  return withAdminConnection(async (client) => {
    // Other workers and runs wait here; closing the connection releases the lock.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE_PREFIX]);
    return createStorage(name, await prepareTemplate());
  });
}
