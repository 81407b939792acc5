import { zodResolver } from "@hookform/resolvers/zod";
import { createBot, LIMITS, listBots, newBotSchema, Refusal } from "@messenger/contract";
import { useForm } from "react-hook-form";
import type { z } from "zod";
import { useAccount, useAction } from "../../account";
import { useStack } from "../../navigation";
import { Block, Button, FormField, Screen, showError, useDiscardGuard } from "../../ui";
import { useFreshToken } from "./fresh-token";

export function NewBotScreen() {
  const { api } = useAccount();
  const stack = useStack();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(newBotSchema),
    defaultValues: { displayName: "", username: "" },
  });
  const create = useAction((body: z.output<typeof newBotSchema>) => api(createBot, { body }), {
    invalidates: [listBots],
    onSuccess({ bot, token }) {
      useFreshToken.setState({ botId: bot.id, token });
      stack.replace("BotDetail", { botId: bot.id });
    },
    onError(error) {
      if (error instanceof Refusal && error.code === "username_taken") setError("username", { message: error.message });
      else showError(error);
    },
  });
  useDiscardGuard(formState.isDirty && !create.isPending && !create.isSuccess);
  const submit = handleSubmit((body) => create.mutate(body));

  return (
    <Screen title="New bot" footer={<Button label="Create bot" busy={create.isPending} onPress={submit} />}>
      <Block>
        <FormField control={control} name="displayName" label="Name" limit={LIMITS.displayNameLength} autoFocus />
        <FormField
          control={control}
          name="username"
          label="Username"
          hint="People find the bot by this. It must end in “bot”, like weather_bot."
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={() => submit()}
        />
      </Block>
    </Screen>
  );
}
