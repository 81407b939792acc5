import { expect, spyOn, test } from "bun:test";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openDurablePGlite } from "./durable-pglite";

const WAL_SEGMENT_BYTES = 16 * 1024 ** 2;

test("a commit syncs the write-ahead log to the disk", async () => {
  const folder = fs.mkdtempSync(join(tmpdir(), "messenger-test-"));
  const db = await openDurablePGlite(join(folder, "database"));
  await db.exec("CREATE TABLE notes (text text)");

  const syncedSizes: number[] = [];
  using _spy = spyOn(fs, "fsyncSync").mockImplementation((file) => void syncedSizes.push(fs.fstatSync(file).size));
  await db.exec("BEGIN; INSERT INTO notes VALUES ('kept')");
  expect(syncedSizes).toEqual([]);
  await db.exec("COMMIT");
  expect(syncedSizes).toEqual([WAL_SEGMENT_BYTES]);

  await db.close();
  fs.rmSync(folder, { recursive: true });
}, 120_000);
