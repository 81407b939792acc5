import { Database } from "bun:sqlite";
import { join } from "node:path";
import { OperatorError } from "../core/config";
import { errorCode } from "../core/failures";

/**
 * Two processes on one embedded database lose rows without any error. SQLite is used here only as a portable way to take
 * the operating system's file lock, which ends with the process however it dies. Returns the release.
 */
export function lockFolder(folder: string): () => void {
  const lock = new Database(join(folder, "lock"));
  try {
    lock.run("PRAGMA journal_mode = OFF; BEGIN EXCLUSIVE");
  } catch (error) {
    lock.close();
    if (errorCode(error) !== "SQLITE_BUSY") throw error;
    throw new OperatorError(`Another server is using ${folder}. Stop it, or set a different DATA_DIR.`);
  }
  return () => lock.close();
}
