import type { Account } from "@messenger/client";
import { useEffect } from "react";
import { Portal } from "react-native-paper";
import { useStore } from "zustand";
import { AccountProvider } from "./account/AccountProvider";
import { FEATURES } from "./features";
import { LockGate } from "./features/lock/LockGate";
import { ProfileSetupScreen } from "./features/profile/ProfileSetupScreen";
import { Navigator } from "./navigation/Navigator";
import { confirm } from "./ui";
import { Overlays } from "./ui/Overlays";

export function SignedIn({ account, deletionCancelled }: { account: Account; deletionCancelled: boolean }) {
  const hasProfile = useStore(account.store, (state) => state.me.username !== null);

  useEffect(() => {
    if (!deletionCancelled) return;
    void confirm({
      title: "Account deletion cancelled",
      message: "You signed in again, so your account and messages will be kept.",
      confirmLabel: "OK",
      cancelLabel: null,
    });
  }, [deletionCancelled]);

  return (
    <AccountProvider account={account}>
      <LockGate>
        <Portal.Host>
          {hasProfile ? <Navigator features={FEATURES} /> : <ProfileSetupScreen />}
          {hasProfile && FEATURES.map(({ Companion }, index) => Companion && <Companion key={index} />)}
          <Overlays />
        </Portal.Host>
      </LockGate>
    </AccountProvider>
  );
}
