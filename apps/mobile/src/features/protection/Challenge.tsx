import { useState, type ComponentProps } from "react";
import { useAction } from "../../account";
import { Block, Button, describeError, Field } from "../../ui";

interface ChallengeProps {
  field: ComponentProps<typeof Field>;
  submitLabel: string;
  destructive?: boolean;
  onSubmit: (answer: string) => Promise<unknown>;
}

export const PASSWORD_FIELD = {
  label: "Current password",
  secureTextEntry: true,
  autoCapitalize: "none",
  autoComplete: "current-password",
} as const;

/** One field that the server checks, with its refusal shown beside it. */
export function Challenge({ field, submitLabel, destructive, onSubmit }: ChallengeProps) {
  const [answer, setAnswer] = useState("");
  const check = useAction(() => onSubmit(answer), { onError() {} });
  return (
    <Block>
      <Field
        {...field}
        value={answer}
        onChangeText={setAnswer}
        onSubmitEditing={() => answer !== "" && !check.isPending && check.mutate()}
        error={check.error && describeError(check.error)}
      />
      <Button
        label={submitLabel}
        destructive={destructive}
        disabled={answer === ""}
        busy={check.isPending}
        onPress={check.mutate}
      />
    </Block>
  );
}
