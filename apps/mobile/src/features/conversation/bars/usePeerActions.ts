import { personName } from "@messenger/client";
import type { UserId } from "@messenger/contract";
import { useAccount, useAction } from "../../../account";
import { confirm } from "../../../ui";

export function usePeerActions(userId: UserId, onBlocked?: () => Promise<void>) {
  const { people, store } = useAccount();
  const addContact = useAction(() => people.updateRelation(userId, { isContact: true }));
  const block = useAction(async () => {
    const title = `Block ${personName(userId, store.getState().profiles)}?`;
    if (!(await confirm({ title, confirmLabel: "Block", destructive: true }))) return;
    await people.updateRelation(userId, { isBlocked: true });
    await onBlocked?.();
  });
  return { addContact: addContact.mutate, block: block.mutate };
}
