import { DEFAULT_PRIVACY, updateMe, type ProfileChange } from "@messenger/contract";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { messenger, useAccount, useAccountState, useAction } from "../../account";
import { Block, Button, describeError, Notice, Screen, Section, SwitchRow } from "../../ui";
import { isStrict, STRICT_SUMMARY, strictChange } from "../privacy/strict-preset";
import { ProfileFields, useProfileForm } from "./ProfileFields";

export function ProfileSetupScreen() {
  const account = useAccount();
  const form = useProfileForm();
  const savedAsStrict = useAccountState(({ me }) => isStrict(me.settings.privacy));
  const [strict, setStrict] = useState(savedAsStrict);
  const signOut = useAction(() => messenger.signOut());
  const save = useAction(
    async (profile: ProfileChange) => {
      // First, so that the profile is never seen under the looser defaults.
      const privacy = strict ? strictChange(DEFAULT_PRIVACY) : DEFAULT_PRIVACY;
      if (strict !== savedAsStrict) await account.people.updateSettings({ privacy });
      // Not shown ahead of the answer: a username in the store ends this screen, and a refusal needs the form.
      await account.api(updateMe, { body: profile });
      await account.sync();
    },
    { onError() {} },
  );
  const submit = () => void form.handleSubmit((profile) => save.mutate(profile))();

  return (
    <Screen
      title="Set up your profile"
      actions={<Button label="Sign out" variant="text" onPress={signOut.mutate} />}
      footer={
        <>
          {save.error && <Notice tone="error" text={describeError(save.error)} />}
          <Button label="Save" busy={save.isPending} onPress={submit} />
        </>
      }
    >
      <Block>
        <ProfileFields form={form} onSubmit={submit} />
      </Block>
      <Section footer={`${STRICT_SUMMARY} You can change each of these in Privacy.`}>
        <SwitchRow icon={ShieldCheck} label="Strict privacy" value={strict} onChange={setStrict} />
      </Section>
    </Screen>
  );
}
