import { listBots } from "@messenger/contract";
import BotIcon from "lucide-react-native/icons/bot";
import { useApiQuery } from "../../account";
import { useStack } from "../../navigation";
import { Avatar, Button, EmptyState, List, Row, Screen } from "../../ui";

export function BotStudioScreen() {
  const stack = useStack();
  const query = useApiQuery(listBots, {});
  const create = { label: "New bot", onPress: () => stack.navigate("NewBot") };
  return (
    <Screen title="Bot studio" scroll={false} footer={query.data?.length ? <Button {...create} /> : undefined}>
      <List
        query={query}
        data={query.data}
        keyExtractor={(bot) => bot.id}
        renderItem={({ item: bot }) => (
          <Row
            label={bot.displayName}
            description={`@${bot.username}`}
            leading={<Avatar name={bot.displayName} path={null} />}
            onPress={() => stack.navigate("BotDetail", { botId: bot.id })}
          />
        )}
        empty={
          <EmptyState
            icon={BotIcon}
            title="No bots yet"
            hint="A bot is your own program that answers in chats. Libraries for Telegram bots work here."
            action={create}
          />
        }
      />
    </Screen>
  );
}
