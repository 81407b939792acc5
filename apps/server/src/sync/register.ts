import { catchUpChats, syncAccount } from "@messenger/contract";
import type { Context } from "../core/context";
import { createAccountSync } from "./account";
import { catchUp } from "./catch-up";

export function registerSync(context: Context): void {
  const readAccountChanges = createAccountSync(context);
  context.http.serve(syncAccount, "read", ({ viewer, query }) => readAccountChanges(viewer, query));
  context.http.serve(catchUpChats, "read", ({ viewer, body }) => catchUp(context, viewer, body.chats));
}
