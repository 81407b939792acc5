import { getEntitlement } from "@messenger/contract";
import { useQuery } from "@tanstack/react-query";
import { endpointKey, useAccount, useAccountState } from "../../account";
import { localBilling } from "./billing";

export const useBilling = () => localBilling(useAccount().api);

/** Asked again whenever the account's Premium changes, as it does after a purchase on another device. */
export function useEntitlement() {
  const billing = useBilling();
  const premiumUntil = useAccountState(({ me }) => me.premiumUntil);
  return useQuery({
    queryKey: [...endpointKey(getEntitlement), premiumUntil],
    queryFn: () => billing.entitlement(),
    placeholderData: (previous) => previous,
  });
}

/** The check at launch. It settles a subscription whose date has passed, and the server then updates the account. */
export function EntitlementCheck() {
  useEntitlement();
  return null;
}
