import { resetChatAlerts } from "@messenger/contract";
import Bell from "lucide-react-native/icons/bell";
import { useAccount, useAction } from "../../account";
import { Button, confirm, EmptyState, List, Screen } from "../../ui";
import { ChatOverrideRow } from "./ChatOverrideRow";
import { useOverriddenChatIds } from "./hooks";

export function OverridesScreen() {
  const account = useAccount();
  const chatIds = useOverriddenChatIds();
  const reset = useAction(() => account.api(resetChatAlerts), { onSuccess: () => account.sync() });

  async function askToReset() {
    const message = "Every chat goes back to the defaults, and muted chats alert you again.";
    if (await confirm({ title: "Reset all chats?", message, confirmLabel: "Reset", destructive: true })) reset.mutate();
  }

  return (
    <Screen
      title="Chats with their own settings"
      scroll={false}
      footer={
        chatIds.length > 0 && (
          <Button
            variant="outlined"
            destructive
            label="Reset all"
            busy={reset.isPending}
            onPress={() => void askToReset()}
          />
        )
      }
    >
      <List
        data={chatIds}
        keyExtractor={(chatId) => chatId}
        renderItem={({ item }) => <ChatOverrideRow chatId={item} />}
        empty={
          <EmptyState
            icon={Bell}
            title="Every chat follows the defaults"
            hint="To change one, open its details and choose Notifications."
          />
        }
      />
    </Screen>
  );
}
