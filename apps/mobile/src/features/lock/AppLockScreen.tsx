import { AUTO_LOCK_DELAYS_MS, PASSCODE_LENGTH, type AppLock } from "@messenger/client";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import LockOpen from "lucide-react-native/icons/lock-open";
import { useState } from "react";
import { useAccount, useAction } from "../../account";
import { ChoiceRow, EmptyState, formatCount, Row, Screen, Section, showToast, SwitchRow } from "../../ui";
import { useBiometricsName, useLockState } from "./hooks";
import { PasscodePad } from "./PasscodePad";

type Step = "verify" | "choose" | "manage";

function describeDelay(delayMs: number): string {
  if (delayMs === 0) return "Immediately";
  const minutes = delayMs / 60_000;
  return `After ${minutes < 60 ? formatCount(minutes, "minute") : formatCount(minutes / 60, "hour")}`;
}

/** The account's flag only prompts new devices, so this device's lock does not depend on saving it. */
function useRememberForAccount() {
  const { people } = useAccount();
  return (appLock: boolean) => void people.updateSettings({ appLock }).catch(() => {});
}

function ChoosePasscode({ onDone }: { onDone: () => void }) {
  const { lock } = useAccount();
  const remember = useRememberForAccount();
  const [first, setFirst] = useState<string | null>(null);

  async function submit(passcode: string) {
    setFirst(first === null ? passcode : null);
    if (first === null) return undefined;
    if (passcode !== first) return "The two passcodes didn't match. Start again.";
    await lock.setPasscode(passcode);
    remember(true);
    showToast("Passcode saved");
    onDone();
    return undefined;
  }

  return (
    <PasscodePad
      title={first === null ? "Choose a passcode" : "Enter it again"}
      hint={`Use ${PASSCODE_LENGTH.min} to ${PASSCODE_LENGTH.max} digits. If you forget it, you will have to sign out.`}
      submitLabel={first === null ? "Next" : "Set passcode"}
      onSubmit={submit}
    />
  );
}

function LockOptions({ onChangePasscode }: { onChangePasscode: () => void }) {
  const { lock } = useAccount();
  const { autoLockMs, biometrics } = useLockState();
  const biometricsName = useBiometricsName();
  const remember = useRememberForAccount();
  const configure = useAction((change: Parameters<AppLock["configure"]>[0]) => lock.configure(change));
  const turnOff = useAction(() => lock.turnOff(), { onSuccess: () => remember(false) });

  return (
    <>
      <Section footer="While the app is locked, notifications show no name or text. It is also covered in the app switcher, which on Android blocks screenshots too.">
        <Row icon={Lock} label="Lock now" chevron={false} onPress={() => lock.lockNow()} />
        <Row icon={KeyRound} label="Change passcode" onPress={onChangePasscode} />
        {biometricsName ? (
          <SwitchRow
            label={`Unlock with ${biometricsName}`}
            value={biometrics}
            onChange={(value) => configure.mutate({ biometrics: value })}
          />
        ) : null}
      </Section>
      <Section title="Auto-lock" footer="Counted from when you leave the app. It always starts locked.">
        {AUTO_LOCK_DELAYS_MS.map((delayMs) => (
          <ChoiceRow
            key={delayMs}
            label={describeDelay(delayMs)}
            selected={delayMs === autoLockMs}
            onPress={() => configure.mutate({ autoLockMs: delayMs })}
          />
        ))}
      </Section>
      <Section>
        <Row icon={LockOpen} label="Turn off app lock" tone="danger" onPress={turnOff.mutate} />
      </Section>
    </>
  );
}

export function AppLockScreen() {
  const { lock } = useAccount();
  const { enabled } = useLockState();
  const [step, setStep] = useState<Step>("verify");

  async function verify(passcode: string) {
    if (!(await lock.tryPasscode(passcode))) return "Wrong passcode.";
    setStep("manage");
    return undefined;
  }

  function content() {
    if (step === "choose") return <ChoosePasscode onDone={() => setStep("manage")} />;
    if (!enabled) {
      return (
        <EmptyState
          icon={LockKeyhole}
          title="Lock the app with a passcode"
          hint="Someone who picks up this device can't read your chats or their notifications. The passcode stays on this device."
          action={{ label: "Set a passcode", onPress: () => setStep("choose") }}
        />
      );
    }
    if (step === "verify")
      return <PasscodePad title="Enter your current passcode" submitLabel="Continue" onSubmit={verify} />;
    return <LockOptions onChangePasscode={() => setStep("choose")} />;
  }

  return (
    <Screen title="App lock" onBack={step === "choose" ? () => setStep("manage") : undefined}>
      {content()}
    </Screen>
  );
}
