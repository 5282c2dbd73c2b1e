import {userInfo} from 'node:os';
import {Client, escapeIdentifier} from 'pg';
import {getE2ePorts} from './ports';

const DEFAULT_DATABASE_URL = 'postgres://localhost/hindworth_dev';
/** PostgreSQL's error code for a database that does not exist. */
const INVALID_CATALOG_NAME = '3D000';

/** `DATABASE_URL`; with `databaseName`, that database on the same server. */
export function getDatabaseUrl(databaseName?: string): URL {
  const address = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(address)) {
    throw new Error(
      `DATABASE_URL must be a URL such as ${DEFAULT_DATABASE_URL}`,
    );
  }
  const url = new URL(address);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (databaseName) {
    url.pathname = databaseName;
  }
  return url;
}

export function getE2eDatabaseUrl(): URL {
  return getDatabaseUrl(`hindworth_e2e_${getE2ePorts().api}`);
}

async function runQuery(url: URL, sql: string): Promise<void> {
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    await client.query(sql);
  } catch (cause) {
    const {code, message} = cause as NodeJS.ErrnoException;
    const error = new Error(
      `PostgreSQL at ${url.host} is not usable (${message || code}). Start it, or correct DATABASE_URL.`,
    );
    throw Object.assign(error, {code});
  } finally {
    await client.end();
  }
}

function quoteDatabaseName(url: URL): string {
  return escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
}

export async function createDatabaseIfMissing(url: URL): Promise<void> {
  await runQuery(url, 'SELECT 1').catch(error => {
    if (error.code !== INVALID_CATALOG_NAME) {
      throw error;
    }
    return runQuery(
      getDatabaseUrl('postgres'),
      `CREATE DATABASE ${quoteDatabaseName(url)}`,
    );
  });
}

export async function dropDatabase(url: URL): Promise<void> {
  await runQuery(
    getDatabaseUrl('postgres'),
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(url)}`,
  );
}
