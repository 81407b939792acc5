import { catchUpChats, syncAccount } from "@messenger/contract";
import type { Context } from "../core/context";
import { readAccountChanges } from "./account";
import { catchUp } from "./catch-up";

export function registerSync(context: Context): void {
  context.http.serve(syncAccount, "read", ({ viewer, query }) => readAccountChanges(context, viewer, query));
  context.http.serve(catchUpChats, "read", ({ viewer, body }) => catchUp(context, viewer, body.chats));
}
