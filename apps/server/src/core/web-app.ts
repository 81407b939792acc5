import { notFound } from "@messenger/contract";
import type { Context as HonoContext, NotFoundHandler } from "hono";
import { COMPRESSIBLE_CONTENT_TYPE_REGEX } from "hono/utils/compress";
import { stat } from "node:fs/promises";
import { join, sep } from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { contentPolicy } from "./security-headers";

/** Expo puts a hash of the content in these names, so they never change. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const INLINE_SCRIPT = /<script(?![^>]*\ssrc=)[^>]*>(.*?)<\/script>/gs;

interface Asset {
  version: string;
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
  gzipped: Uint8Array<ArrayBuffer> | undefined;
  policy: string;
}

/** Whether a browser is opening this address as a page. */
export const isNavigation = (c: HonoContext): boolean =>
  c.req.method === "GET" && !c.req.header("Authorization") && !!c.req.header("Accept")?.includes("text/html");

function appPolicy(html: string): string {
  const inlineScripts = Array.from(
    html.matchAll(INLINE_SCRIPT),
    ([, script = ""]) => `'sha256-${Bun.SHA256.hash(script, "base64")}'`,
  );
  return contentPolicy({
    "default-src": "'self'",
    "script-src": ["'self'", ...inlineScripts].join(" "),
    // React Native for Web writes its styles into the page.
    "style-src": "'self' 'unsafe-inline'",
    "img-src": "'self' blob: data:",
    "media-src": "'self' blob: data:",
    "connect-src": "'self' blob: data:",
    "worker-src": "'self' blob:",
    "object-src": "'none'",
    "form-action": "'self'",
  });
}

async function readAsset(path: string, version: string): Promise<Asset> {
  const file = Bun.file(path);
  const bytes = await file.bytes();
  const gzipped = COMPRESSIBLE_CONTENT_TYPE_REGEX.test(file.type) ? await promisify(gzip)(bytes) : undefined;
  const policy = appPolicy(path.endsWith(".html") ? await file.text() : "");
  return { version, type: file.type, bytes, gzipped, policy };
}

/** Answers what no route took: a file of the web build, or the app itself when a browser opens one of its addresses. */
export function serveWebApp(root: string): NotFoundHandler {
  const assets = new Map<string, Asset>();

  async function find(name: string): Promise<Asset | undefined> {
    const path = join(root, name);
    const stats = path.startsWith(root + sep) ? await stat(path).catch(() => undefined) : undefined;
    if (!stats?.isFile()) return undefined;
    const version = `W/"${stats.size}-${stats.mtimeMs}"`;
    if (assets.get(path)?.version !== version) assets.set(path, await readAsset(path, version));
    return assets.get(path);
  }

  return async (c) => {
    const { method, path } = c.req;
    const readable = method === "GET" || method === "HEAD";
    const file = readable ? await find(path === "/" ? "index.html" : path) : undefined;
    const asset = file ?? (isNavigation(c) ? ((await find(`${path}.html`)) ?? (await find("index.html"))) : undefined);
    if (!asset) return c.json({ error: notFound("Address") }, 404);

    const headers = {
      "Content-Type": asset.type,
      "Content-Security-Policy": asset.policy,
      "Cache-Control": file && HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
      ETag: asset.version,
      Vary: "Accept, Accept-Encoding",
    };
    if (c.req.header("If-None-Match") === asset.version) return c.body(null, 304, headers);
    return asset.gzipped && c.req.header("Accept-Encoding")?.includes("gzip")
      ? c.body(asset.gzipped, 200, { ...headers, "Content-Encoding": "gzip" })
      : c.body(asset.bytes, 200, headers);
  };
}
