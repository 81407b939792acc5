import Inbox from "lucide-react-native/icons/inbox";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useAccountState } from "../../account";
import { navigate } from "../../navigation";
import { Avatar, EmptyState, formatCount, List, LoadingState, Row, Screen } from "../../ui";
import { PermissionOffer } from "../notifications/PermissionOffer";
import { chatListProps } from "./ChatRow";
import { HomeHeader } from "./HomeHeader";

export function ChatListScreen() {
  const chatIds = useAccountState((state) => state.chatOrder);
  const requests = useAccountState((state) => state.requestOrder.length);
  const loading = useAccountState((state) => state.lastSyncAt === null && state.connection !== "offline");

  const requestsEntry = (
    <Row
      leading={<Avatar name="" icon={Inbox} />}
      label="Requests"
      description={`${formatCount(requests, "chat")} waiting for you to accept`}
      onPress={() => navigate("Requests")}
    />
  );
  const noChats = (
    <EmptyState
      icon={MessageCircle}
      title="No chats yet"
      hint="Find someone by their username, or start a group."
      action={{ label: "New chat", onPress: () => navigate("NewChat") }}
    />
  );

  return (
    <Screen scroll={false} header={<HomeHeader offersNewChat={chatIds.length > 0} />}>
      <PermissionOffer />
      <List
        {...chatListProps}
        data={chatIds}
        ListHeaderComponent={requests > 0 ? requestsEntry : undefined}
        empty={loading ? <LoadingState /> : noChats}
      />
    </Screen>
  );
}
