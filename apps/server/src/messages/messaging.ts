import type { MessageRef, RequestPayload } from "@messenger/contract";
import type { Actor } from "../chats/access";
import type { Context } from "../core/context";
import { deleteForEveryone, editMessage } from "./changes";
import { createReactions } from "./reactions";
import { createReceipts } from "./receipts";
import { createSending } from "./sending";

/** What people and bots do with messages. It holds the queues that gather their writes, so a server has one. */
export function createMessaging(context: Context) {
  const botUpdates = context.broker.channel<null>("bot-updates");
  const receipts = createReceipts(context);
  return {
    ...createSending(context, receipts, () => botUpdates.publish(null)),
    receipts,
    react: createReactions(context),
    edit: (actor: Actor, edit: RequestPayload<"message:edit">) => editMessage(context, actor, edit),
    /** Deletes for everyone. */
    remove: (actor: Actor, ref: MessageRef) => deleteForEveryone(context, actor, ref),
    /** Called on every server when rows may have been added to `bot_updates`. */
    onBotUpdates: (listener: () => void) => botUpdates.subscribe(listener),
  };
}

export type Messaging = ReturnType<typeof createMessaging>;
