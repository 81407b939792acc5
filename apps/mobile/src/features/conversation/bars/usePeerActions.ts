import { personName } from "@messenger/client";
import type { UserId } from "@messenger/contract";
import { useAccount, useAction } from "../../../account";
import { confirmBlock } from "../../profile/blocking";

export function usePeerActions(userId: UserId, onBlocked?: () => Promise<void>) {
  const { people, store } = useAccount();
  const addContact = useAction(() => people.updateRelation(userId, { isContact: true }));
  const block = useAction(async () => {
    if (!(await confirmBlock(personName(userId, store.getState().profiles)))) return;
    await people.updateRelation(userId, { isBlocked: true });
    await onBlocked?.();
  });
  return { addContact: addContact.mutate, block: block.mutate };
}
