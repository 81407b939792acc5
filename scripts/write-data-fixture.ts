import { UPLOAD_PATH, openChat, updateSettings, type UploadResult } from "@messenger/contract";
import { $ } from "bun";
import { mkdtempDisposable } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { loadConfig } from "../apps/server/src/core/config";
import { startServer } from "../apps/server/src/server";
import { version } from "../package.json";
import { addSampleData } from "./sample-data";

// Run once for each release. tests/api/released-data.test.ts opens every folder that this has written.
await using folder = await mkdtempDisposable(join(tmpdir(), "messenger-fixture-"));
const server = await startServer(loadConfig({ PORT: "0", DATA_DIR: folder.path, LOG_LEVEL: "warn" }));
const { people } = await addSampleData(server, "fixture password");
const [ana, ben] = people;

await ana.api(updateSettings, {
  body: { theme: "dark", privacy: { bio: { base: "everyone", always: [], never: [ben.id] } } },
});
const body = new FormData();
body.set("file", new File(["kept across releases"], "note.txt"));
const { id: attachmentId } = (await (await ana.fetch(UPLOAD_PATH, { method: "POST", body })).json()) as UploadResult;
const { chatId } = await ana.api(openChat, { body: { userId: ben.id } });
const socket = await ana.connect();
await socket.request("message:send", { chatId, clientId: "fixture-file", attachmentId });
socket.close();
await server.stop();

const archive = join(import.meta.dir, `../tests/fixtures/data-${version}.tar.gz`);
await $`tar -czf ${archive} --owner=0 --group=0 -C ${folder.path} .`;
console.log(`Wrote ${archive}`);
