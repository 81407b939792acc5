import { listChatCommands, type ChatId } from "@messenger/contract";
import { useIsFocused } from "@react-navigation/native";
import SquareSlash from "lucide-react-native/icons/square-slash";
import { useAccount, useAccountState, useApiQuery } from "../../account";
import { IconButton, showMenu } from "../../ui";

const START = { command: "start", description: "Start the bot" };

/** A button for the composer that lists the commands of a chat's bots, and sends the one that is chosen. */
export function CommandMenu({ chatId }: { chatId: ChatId }) {
  const { messages } = useAccount();
  const type = useAccountState((state) => state.chats[chatId]?.info.type);
  // Asked again on coming back to the chat, as after adding a bot to it.
  const enabled = useIsFocused() && (type === "bot" || type === "group");
  const { data = [], isLoading, refetch } = useApiQuery(listChatCommands, { params: { chatId } }, { enabled });
  if (type !== "bot" && data.length === 0) return null;

  // In a group, a command names its bot so that no other answers it.
  const offered = (known: typeof data) =>
    type === "group"
      ? known.map(({ command, botUsername, description }) => ({ command: `${command}@${botUsername}`, description }))
      : [...(known.some(({ command }) => command === START.command) ? [] : [START]), ...known];

  async function open() {
    const refreshed = refetch({ cancelRefetch: false });
    // An open menu does not change, so one opened before the first answer would stay incomplete.
    const known = isLoading ? ((await refreshed).data ?? []) : data;
    showMenu({
      title: "Commands",
      items: offered(known).map(({ command, description }) => ({
        label: `/${command}`,
        description,
        onPress: () => messages.send(chatId, { text: `/${command}` }),
      })),
    });
  }

  return <IconButton icon={SquareSlash} label="Commands" color="muted" onPress={() => void open()} />;
}
