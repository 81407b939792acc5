import { PLAN_LIMITS } from "@messenger/contract";
import { useCallback } from "react";
import { useAccount } from "../../account";
import { navigate } from "../../navigation";
import { confirm } from "../../ui";

type Limit = keyof typeof PLAN_LIMITS.free;

export const formatGigabytes = (bytes: number) => `${bytes / 1024 ** 3} GB`;

const WORDING: Record<Limit, { title: string; rule: (amount: number) => string }> = {
  pinnedChats: { title: "Pin limit reached", rule: (count) => `pin up to ${count} chats` },
  reactionsPerMessage: { title: "Reaction limit reached", rule: (count) => `add up to ${count} to a message` },
  fileBytes: { title: "File too large", rule: (bytes) => `send files up to ${formatGigabytes(bytes)}` },
};

/** Explains a limit that was just reached, and offers Premium to someone who does not have it. */
export function useOfferPremium(): (limit?: Limit) => Promise<void> {
  const { store } = useAccount();
  return useCallback(
    async (limit = "pinnedChats") => {
      const { title, rule } = WORDING[limit];
      const withPremium = rule(PLAN_LIMITS.premium[limit]);
      if (store.getState().me.isPremium) {
        await confirm({ title, message: `You can ${withPremium}.`, confirmLabel: "OK", cancelLabel: null });
        return;
      }
      const message = `You can ${rule(PLAN_LIMITS.free[limit])}. With Premium you can ${withPremium}.`;
      if (await confirm({ title, message, confirmLabel: "Get Premium", cancelLabel: "Not now" })) navigate("Premium");
    },
    [store],
  );
}
