import type { Relation } from "@messenger/contract";
import { useAccount, useAction } from "../../account";
import { showNotSaved } from "../settings/useSaveSettings";

export function useChangeRelation() {
  const { people } = useAccount();
  return useAction(
    ({ userId, ...change }: Partial<Relation> & Pick<Relation, "userId">) => people.updateRelation(userId, change),
    { onError: showNotSaved },
  ).mutate;
}
