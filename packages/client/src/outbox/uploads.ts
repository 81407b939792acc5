import type { AxiosInstance } from "axios";
import { withKey } from "../collections";
import { cancelUpload, uploadFile } from "../files";
import type { Platform } from "../platform";
import type { LocalFile } from "../state";
import { ignore } from "../timing";
import type { View } from "../view/view";
import { isSend, type Entry, type SendOperation } from "./entry";
import type { Outbox } from "./outbox";
import { accessTo } from "./waiting-files";

export type Upload = Awaited<ReturnType<typeof uploadFile>>;

/** Finer steps would redraw the bar without moving it. */
const PROGRESS_STEPS = 100;

/** Uploads the files of waiting messages, and lets each file go with its message. */
export class Uploads {
  private readonly running = new Map<string, AbortController>();

  constructor(
    private readonly outbox: Outbox,
    private readonly http: AxiosInstance,
    private readonly platform: Platform,
    private readonly view: View,
  ) {
    outbox.removals.add((entry, outcome) => {
      if (!isSend(entry) || !entry.operation.file) return;
      const { file, ticket } = entry.operation;
      this.running.get(entry.id)?.abort();
      this.showProgress(entry, undefined);
      platform.files.discard(file).catch(ignore);
      if (ticket && outcome === "dropped") cancelUpload(http, ticket).catch(ignore);
    });
  }

  /** `onAdvance` tells that bytes went through. */
  async run(entry: Entry<SendOperation>, file: LocalFile, onAdvance: () => void): Promise<Upload> {
    const { http, platform, outbox } = this;
    const files = accessTo(platform.files, { file, fileKey: entry.operation.fileKey });
    const controller = new AbortController();
    this.running.set(entry.id, controller);
    try {
      return await uploadFile({ http, files, randomBytes: (n) => platform.randomBytes(n) }, file, {
        secret: entry.secret,
        ticket: entry.operation.ticket,
        signal: controller.signal,
        onTicket: (ticket) => outbox.update(entry.id, { operation: { ...entry.operation, ticket } }),
        onProgress: (share) => {
          const step = Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS;
          if (step > (this.view.state.uploadProgress[entry.id] ?? 0)) onAdvance();
          if (!controller.signal.aborted) this.showProgress(entry, step);
        },
      });
    } finally {
      this.running.delete(entry.id);
    }
  }

  abortAll(): void {
    for (const controller of this.running.values()) controller.abort();
  }

  private showProgress({ id }: Entry, share: number | undefined): void {
    const { uploadProgress } = this.view.state;
    if (uploadProgress[id] !== share) this.view.set({ uploadProgress: withKey(uploadProgress, id, share) });
  }
}
