import { zodResolver } from "@hookform/resolvers/zod";
import { checkUsername, cleanUsername, MY_AVATAR_PATH, profileChangeSchema, usernameSchema } from "@messenger/contract";
import { useForm, useWatch } from "react-hook-form";
import { useAccountState, useApiQuery } from "../../account";
import { FormField, useDebounced } from "../../ui";
import { PhotoEditor } from "./PhotoEditor";

const formSchema = profileChangeSchema.required();

export function useProfileForm() {
  const { displayName, username, bio } = useAccountState(({ me }) => me);
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName, username: username ?? "", bio },
  });
}

interface Props {
  form: ReturnType<typeof useProfileForm>;
  onSubmit: () => void;
}

const USERNAME_RULE = "5 to 32 letters (a–z), digits or underscores. People find you by it.";

function UsernameField({ form, onSubmit }: Props) {
  const current = useAccountState(({ me }) => me.username);
  const typed = cleanUsername(useWatch({ control: form.control, name: "username" }));
  const settled = useDebounced(typed);
  const validity = usernameSchema.safeParse(typed);
  const worthAsking = validity.success && typed !== current;
  const check = useApiQuery(
    checkUsername,
    { query: { q: typed } },
    { enabled: worthAsking && typed === settled, gcTime: 0 },
  );

  function verdict() {
    if (typed !== "" && typed === settled && validity.error) return { error: validity.error.issues[0]?.message };
    if (!worthAsking) return { hint: USERNAME_RULE };
    if (check.data) return check.data.available ? { hint: `@${typed} is available.` } : { error: check.data.reason };
    return { hint: check.error ? "Couldn't check this username. It is checked again when you save." : "Checking…" };
  }

  return (
    <FormField
      control={form.control}
      name="username"
      label="Username"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
      {...verdict()}
    />
  );
}

/** What setting up and editing a profile share: the photo, the name, and the username with its live check. */
export function ProfileFields({ form, onSubmit }: Props) {
  const avatarUrl = useAccountState(({ me }) => me.avatarUrl);
  const name = useWatch({ control: form.control, name: "displayName" });
  return (
    <>
      <PhotoEditor path={MY_AVATAR_PATH} name={name} avatarUrl={avatarUrl} />
      <FormField
        control={form.control}
        name="displayName"
        label="Display name"
        hint="Everyone you chat with sees it."
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("username")}
      />
      <UsernameField form={form} onSubmit={onSubmit} />
    </>
  );
}
