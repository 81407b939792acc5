import type { AccountState, Chat } from "@messenger/client";
import type { UserId } from "@messenger/contract";
import { StyleSheet, View } from "react-native";
import { space, themedStyles } from "../../../theme";
import { Button } from "../../../ui";
import { useChatState } from "../context";
import { usePeerActions } from "./usePeerActions";

/** Someone who has written to me, whom I have neither answered, added nor blocked. */
function strangerIn(chat: Chat, { me, relations, profiles }: AccountState): UserId | null {
  const { peerId, lastMessage } = chat;
  if (!peerId || !lastMessage || chat.info.type === "bot" || chat.membership.isRequest) return null;
  if (relations[peerId]?.isContact || relations[peerId]?.isBlocked || profiles[peerId]?.isDeleted) return null;
  const answered =
    chat.pending.length > 0 ||
    lastMessage.senderId === me.id ||
    Object.values(chat.messages).some(({ senderId }) => senderId === me.id);
  return answered ? null : peerId;
}

export function StrangerBar() {
  const strangerId = useChatState(strangerIn);
  return strangerId && <Choices strangerId={strangerId} />;
}

function Choices({ strangerId }: { strangerId: UserId }) {
  const styles = useStyles();
  const { addContact, block } = usePeerActions(strangerId);
  return (
    <View style={styles.bar}>
      <Button variant="text" label="Add contact" onPress={addContact} style={styles.choice} />
      <Button variant="text" destructive label="Block" onPress={block} style={styles.choice} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    paddingHorizontal: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  choice: { flex: 1 },
}));
