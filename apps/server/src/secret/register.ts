import { DONE, publishDeviceKey, startSecretChat } from "@messenger/contract";
import { and, eq, sql } from "drizzle-orm";
import { devices } from "../accounts/tables";
import { transact } from "../chats/transaction";
import type { Context } from "../core/context";
import { closeChatsOf, discardAbandonedChats } from "./close";
import { openSecretChat } from "./start";

const DISCARD_EVERY_MS = 3_600_000;

export function registerSecretChats(context: Context): void {
  context.http.serve(publishDeviceKey, "write", ({ viewer: { deviceId }, body: { publicKey } }) =>
    transact(context, async (work) => {
      const changed = await work.tx
        .update(devices)
        .set({ identityPublicKey: publicKey })
        .where(and(eq(devices.id, deviceId), sql`${devices.identityPublicKey} is distinct from ${publicKey}`))
        .returning({ id: devices.id });
      if (changed.length > 0) await closeChatsOf(work, [deviceId], "keyChanged");
      return DONE;
    }),
  );

  context.http.serve(startSecretChat, "create", async ({ viewer, body }) => ({
    chatId: await openSecretChat(context, viewer, body.userId),
  }));

  context.jobs.every("discard-secret-chats", DISCARD_EVERY_MS, () => discardAbandonedChats(context));
}
