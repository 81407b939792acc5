import Inbox from "lucide-react-native/icons/inbox";
import { useAccountState } from "../../account";
import { EmptyState, List, Screen } from "../../ui";
import { chatListProps } from "./ChatRow";

export function RequestsScreen() {
  const chatIds = useAccountState((state) => state.requestOrder);
  return (
    <Screen title="Requests" subtitle="They won't know you've looked until you accept" scroll={false}>
      <List
        {...chatListProps}
        data={chatIds}
        empty={<EmptyState icon={Inbox} title="No requests" hint="First messages from strangers wait here." />}
      />
    </Screen>
  );
}
