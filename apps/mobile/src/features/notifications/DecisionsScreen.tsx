import { chatTitle, type LoggedDecision } from "@messenger/client";
import AppWindow from "lucide-react-native/icons/app-window";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import Clock from "lucide-react-native/icons/clock";
import Moon from "lucide-react-native/icons/moon";
import { useAccountState } from "../../account";
import { navigate } from "../../navigation";
import { Divider, EmptyState, formatShort, Icon, List, Row, Screen } from "../../ui";
import { explain } from "./explanations";
import { useNow } from "./hooks";
import { useAlertsState } from "./service";

const ICONS = { sound: BellRing, silent: Bell, banner: AppWindow, wait: Clock, hold: Moon, drop: BellOff };

function DecisionRow({ decision, now }: { decision: LoggedDecision; now: number }) {
  const { chatId, outcome, at } = decision;
  const title = useAccountState(({ chats, profiles }) => {
    const chat = chatId && chats[chatId];
    return chat ? chatTitle(chat, profiles) : null;
  });
  const { what, why, cause } = explain(decision, now);

  function open() {
    if (cause !== "chatSettings" && cause !== "conversation") navigate(cause);
    else if (chatId && title !== null)
      navigate(cause === "chatSettings" ? "ChatNotifications" : "Conversation", { chatId });
    else navigate("Notifications");
  }

  return (
    <Row
      leading={
        <Icon icon={ICONS[outcome]} color={["sound", "silent", "banner"].includes(outcome) ? "accent" : "muted"} />
      }
      label={title ?? (chatId ? "A chat that you left" : "Your account")}
      description={`${what}\n${why}`}
      value={formatShort(at, now)}
      onPress={open}
    />
  );
}

export function DecisionsScreen() {
  const decisions = useAlertsState((state) => state.decisions);
  const now = useNow();
  return (
    <Screen title="Why did this alert me, or not?" subtitle="Recent decisions on this device" scroll={false}>
      <List
        data={decisions}
        keyExtractor={({ chatId, kind, reason, at }) => [chatId, kind, reason, at].join()}
        renderItem={({ item }) => <DecisionRow decision={item} now={now} />}
        ItemSeparatorComponent={Divider}
        empty={
          <EmptyState
            icon={Bell}
            title="Nothing decided yet"
            hint="When a message arrives, you'll see here what happened and why. Its text is never kept."
          />
        }
      />
    </Screen>
  );
}
