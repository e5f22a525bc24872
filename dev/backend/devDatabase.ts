import { checkDatabase, createDatabase, getDatabaseName, withConnection } from './database';
import { DATABASE_URL } from './settings';

// Exists from before the seed's first request until after its last, so an interrupted seed is detectable.
const MARKER_TABLE = 'dev_seed_in_progress';

/**
 * Creates DATABASE_URL's database if it is missing, and returns whether it is to be seeded.
 * Existing data is deleted only after an interrupted seed or when `shouldReset` is true.
 */
export async function prepareDevDatabase(shouldReset: boolean): Promise<boolean> {
  if (!(await checkDatabase())) await createDatabase(getDatabaseName(DATABASE_URL));
  return withConnection(DATABASE_URL, async (client) => {
    const { rows } = await client.query<{ tablename: string }>(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    );
    if (shouldReset || rows.some((row) => row.tablename === MARKER_TABLE)) {
      await client.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
    } else if (rows.length > 0) {
      return false;
    }
    await client.query(`CREATE TABLE ${MARKER_TABLE} ()`);
    return true;
  });
}

export async function markSeedComplete(): Promise<void> {
  await withConnection(DATABASE_URL, (client) => client.query(`DROP TABLE ${MARKER_TABLE}`));
}
