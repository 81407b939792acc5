import { LIMITS, USERNAME_HOLD_DAYS, type ProfileChange } from "@messenger/contract";
import { useAccount, useAction } from "../../account";
import { useStack } from "../../navigation";
import { Block, Button, describeError, FormField, Notice, Screen, showToast, useDiscardGuard } from "../../ui";
import { ProfileFields, useProfileForm } from "./ProfileFields";

export function EditProfileScreen() {
  const { people } = useAccount();
  const stack = useStack();
  const form = useProfileForm();
  const { isDirty, dirtyFields } = form.formState;
  const save = useAction((change: ProfileChange) => people.updateProfile(change), {
    onSuccess() {
      showToast("Profile saved");
      if (stack.isFocused()) stack.goBack();
    },
    onError() {},
  });
  useDiscardGuard(isDirty && !save.isPending && !save.isSuccess);
  // Only what was typed in, so that a change made meanwhile on another device is not undone.
  const typedIn = (profile: ProfileChange) => Object.entries(profile).filter(([field]) => field in dirtyFields);
  const submit = () => void form.handleSubmit((profile) => save.mutate(Object.fromEntries(typedIn(profile))))();

  return (
    <Screen
      title="Edit profile"
      footer={
        <>
          {save.error && <Notice tone="error" text={`Not saved. ${describeError(save.error)}`} />}
          <Button label="Save" busy={save.isPending} onPress={submit} />
        </>
      }
    >
      <Block>
        <ProfileFields form={form} onSubmit={submit} />
        {dirtyFields.username && (
          <Notice
            text={`Links to your old username stop working. Nobody else can take it for ${USERNAME_HOLD_DAYS} days.`}
          />
        )}
        <FormField
          control={form.control}
          name="bio"
          label="Bio"
          hint="Choose who sees your bio and photo in Privacy."
          multiline
          limit={LIMITS.bioLength}
        />
      </Block>
    </Screen>
  );
}
