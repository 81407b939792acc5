import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import LogOut from "lucide-react-native/icons/log-out";
import { useEffect, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { messenger, useAccount, useAccountState, useAction } from "../../account";
import { biometrics } from "../../platform/biometrics";
import { space } from "../../theme";
import { Block, Button, EmptyState, IconButton } from "../../ui";
import { useBiometricsName, useLockState } from "./hooks";
import { PasscodePad } from "./PasscodePad";

/** Asked in place, because every dialog lies under the lock. */
function ForgottenPasscode({ onBack }: { onBack: () => void }) {
  const signOut = useAction(() => messenger.signOut());
  return (
    <>
      <EmptyState
        icon={LogOut}
        title="Sign out to remove the passcode"
        hint="A passcode can't be recovered. Your chats come back when you sign in again, but this device's secret chats and unsent messages are lost."
      />
      <Block>
        <Button label="Sign out" destructive busy={signOut.isPending} onPress={signOut.mutate} />
        <Button label="Back" variant="outlined" onPress={onBack} />
      </Block>
    </>
  );
}

export function LockScreen() {
  const { lock } = useAccount();
  const { top, bottom } = useSafeAreaInsets();
  const [forgotten, setForgotten] = useState(false);
  const inFront = useAccountState(({ attention }) => attention.inFront);
  const biometricsName = useBiometricsName();
  const offered = useLockState().biometrics && biometricsName;
  const { mutate: askBiometrics, isIdle } = useAction(() => lock.tryBiometrics(() => biometrics.prompt()));

  // Only once: closing the system's prompt brings the app to the front again.
  useEffect(() => {
    if (offered && inFront && isIdle) askBiometrics();
  }, [offered, inFront, isIdle, askBiometrics]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { marginTop: top, marginBottom: bottom }]}
    >
      {forgotten ? (
        <ForgottenPasscode onBack={() => setForgotten(false)} />
      ) : (
        <PasscodePad
          title="Enter your passcode"
          submitLabel="Unlock"
          onSubmit={async (passcode) => ((await lock.tryPasscode(passcode)) ? undefined : "Wrong passcode.")}
          extraKey={
            offered ? (
              <IconButton icon={FingerprintPattern} iconSize={28} label={`Use ${offered}`} onPress={askBiometrics} />
            ) : null
          }
        >
          <Button label="Forgot passcode?" variant="text" onPress={() => setForgotten(true)} />
        </PasscodePad>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: space.lg } });
