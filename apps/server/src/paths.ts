import { join } from "node:path";

// The package keeps this layout, with the bundle in place of this folder, so these hold from source and installed.
const beside = (path: string) => join(import.meta.dirname, path);

export const MIGRATIONS_DIR = beside("../migrations");
export const WEB_BUILD_DIR = beside("../../mobile/dist");
/** Without an extension: it is TypeScript in the source and JavaScript in the package. */
export const EMBEDDED_WORKER = beside("db/embedded-worker");
