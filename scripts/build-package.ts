// Lays the server's bundle, its migrations and the web build out under dist/, in the shape that they have under apps/.
import { cp, rm } from "node:fs/promises";
import { join } from "node:path";
import { dependencies } from "../package.json";

const apps = join(import.meta.dir, "../apps");
const dist = join(import.meta.dir, "../dist");

await rm(dist, { recursive: true, force: true });
await Bun.build({
  root: apps,
  entrypoints: [join(apps, "server/src/main.ts"), join(apps, "server/src/db/embedded-worker.ts")],
  outdir: dist,
  target: "bun",
  // The root's dependencies are those that load binaries from their own folders. npm installs them.
  external: Object.keys(dependencies),
});
for (const folder of ["server/migrations", "mobile/dist"]) {
  await cp(join(apps, folder), join(dist, folder), { recursive: true });
}
