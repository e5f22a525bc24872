import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { isListening } from './network';
import { DATABASE_URL, REDIS_URL } from './settings';

const CONNECT_TIMEOUT_MS = 5000;
const DEFAULT_REDIS_PORT = 6379;
const INVALID_CATALOG_NAME = '3D000';

/** The URL of another database on DATABASE_URL's server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function withConnection<Result>(url: string, run: (client: Client) => Promise<Result>): Promise<Result> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect();
  try {
    return await run(client);
  } finally {
    await client.end();
  }
}

export function withAdminConnection<Result>(run: (client: Client) => Promise<Result>): Promise<Result> {
  return withConnection(getDatabaseUrl('postgres'), run);
}

export async function createDatabase(name: string, templateName = 'template0'): Promise<void> {
  const statement = `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(templateName)}`;
  await withAdminConnection((client) => client.query(statement));
}

export async function dropDatabase(name: string): Promise<void> {
  await withAdminConnection((client) => client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`));
}

/** Whether DATABASE_URL's database exists. An unusable server throws one line that names the variable. */
export async function checkDatabase(): Promise<boolean> {
  try {
    return await withConnection(DATABASE_URL, async () => true);
  } catch (error) {
    if (error instanceof DatabaseError && error.code === INVALID_CATALOG_NAME) return false;
    const reason = (error as Error).message || 'connection refused';
    throw new Error(`Cannot connect to PostgreSQL (${reason}). Start it, or set DATABASE_URL.`);
  }
}

export async function checkRedis(): Promise<void> {
  if (!URL.canParse(REDIS_URL)) throw new Error('REDIS_URL must be a URL such as redis://127.0.0.1:6379.');
  const { hostname, port, host } = new URL(REDIS_URL);
  if (!(await isListening(Number(port || DEFAULT_REDIS_PORT), hostname.replace(/^\[|\]$/g, '')))) {
    throw new Error(`Cannot connect to Redis at ${host}. Start it, or set REDIS_URL.`);
  }
}
