import { randomUUID } from "node:crypto";
import pg from "pg";

/** The server's address in the test project that runs on PostgreSQL, and otherwise undefined. */
export const POSTGRES = process.env.POSTGRES_UNDER_TEST;

async function administer(adminUrl: string, statement: string) {
  const client = new pg.Client(adminUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database on the PostgreSQL server at `adminUrl`. */
export async function createPostgresDatabase(adminUrl: string) {
  const name = `ride_cargo_test_${randomUUID().replaceAll("-", "")}`;
  await administer(adminUrl, `create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    name,
    url: url.href,
    administer: (statement: string) => administer(adminUrl, statement),
    drop: () => administer(adminUrl, `drop database ${name} with (force)`),
  };
}
