import type { Context } from "../core/context";
import { serveDownloads } from "./download-routes";
import { documentAttachments } from "./openapi";
import { sweepAttachments } from "./release";
import { serveUploads } from "./upload-routes";

const SWEEP_INTERVAL_MS = 60 * 60 * 1000;

export function registerAttachments(context: Context): void {
  serveUploads(context);
  serveDownloads(context);
  documentAttachments(context.http.app);
  context.jobs.every("sweep-attachments", SWEEP_INTERVAL_MS, () => sweepAttachments(context));
}
