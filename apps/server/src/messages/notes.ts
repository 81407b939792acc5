import type { ChatId, Note, UserId } from "@messenger/contract";
import type { Work } from "../chats/transaction";
import { broadcast } from "./broadcast";
import { commitChecked } from "./commit";

/** Records a change in a locked group or channel, in the same commit as the change itself. */
export async function postNote(work: Work, chatId: ChatId, senderId: UserId, note: Note): Promise<void> {
  const id = crypto.randomUUID();
  const draft = { id, chatId, senderId, clientId: id, kind: "system", note } as const;
  const committed = await commitChecked(work.tx, draft, work.context.now());
  if (committed) work.afterCommit(() => broadcast(work.context.hub, "message:new", committed.chat, committed.message));
}
