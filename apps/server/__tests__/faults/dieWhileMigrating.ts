/** Opens the database as a first start does, and is killed at the statement that DIE_AT matches. */
import { DefaultQueryExecutor } from "kysely";
import { createLog } from "../../src/services/log";
import { readSettings } from "../../src/settings";
import { openDatabase } from "../../src/storage/database";

const { executeQuery } = DefaultQueryExecutor.prototype;

DefaultQueryExecutor.prototype.executeQuery = function (query, ...rest) {
  const statement = `${query.sql} ${query.parameters.join()}`;
  if (new RegExp(process.env.DIE_AT).test(statement)) process.kill(process.pid, "SIGKILL");
  return executeQuery.call(this, query, ...rest);
};

const db = await openDatabase(readSettings(process.env), createLog());
await db.destroy();
