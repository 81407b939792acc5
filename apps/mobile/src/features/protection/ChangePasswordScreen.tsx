import { zodResolver } from "@hookform/resolvers/zod";
import { changePassword, Refusal } from "@messenger/contract";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useAccount, useAction } from "../../account";
import { useStack } from "../../navigation";
import { Block, Button, FormField, Notice, Screen, showError, showToast } from "../../ui";

const formSchema = changePassword.body
  .extend({ repeated: z.string() })
  .refine(({ newPassword, repeated }) => newPassword === repeated, {
    path: ["repeated"],
    error: "The two passwords don't match",
  });

export function ChangePasswordScreen() {
  const { api } = useAccount();
  const stack = useStack();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: "", newPassword: "", repeated: "" },
  });
  const change = useAction(
    ({ currentPassword, newPassword }: z.output<typeof formSchema>) =>
      api(changePassword, { body: { currentPassword, newPassword } }),
    {
      onSuccess() {
        showToast("Password changed");
        if (stack.isFocused()) stack.goBack();
      },
      onError(error) {
        const wrong = error instanceof Refusal && error.code === "wrong_credentials";
        if (wrong) setError("currentPassword", { message: error.message }, { shouldFocus: true });
        else showError(error);
      },
    },
  );
  const submit = () => void handleSubmit((values) => change.mutate(values))();
  const secret = { control, secureTextEntry: true, autoCapitalize: "none" } as const;

  return (
    <Screen
      title="Change password"
      footer={<Button label="Change password" busy={change.isPending} onPress={submit} />}
    >
      <Block>
        <FormField
          {...secret}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          onSubmitEditing={() => setFocus("newPassword")}
        />
        <FormField
          {...secret}
          name="newPassword"
          label="New password"
          hint="At least 8 characters."
          autoComplete="new-password"
          onSubmitEditing={() => setFocus("repeated")}
        />
        <FormField
          {...secret}
          name="repeated"
          label="Repeat new password"
          autoComplete="new-password"
          onSubmitEditing={submit}
        />
        <Notice text="This signs out your other devices, which lose their secret chats." />
      </Block>
    </Screen>
  );
}
