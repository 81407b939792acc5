import { standingIn } from "@messenger/client";
import { canManage } from "@messenger/contract";
import PinOff from "lucide-react-native/icons/pin-off";
import { StyleSheet, View } from "react-native";
import { useAction } from "../../../account";
import { size, space, themedStyles } from "../../../theme";
import { IconButton, Touchable } from "../../../ui";
import { setPinned } from "../actions/message-menu";
import { useChatState, useConversation, useNamedMessage } from "../context";
import { Excerpt } from "../rows/Quote";

export function PinnedBar() {
  const seq = useChatState(({ info }) => info.pinnedSeq);
  return seq === null ? null : <Pinned seq={seq} />;
}

function Pinned({ seq }: { seq: number }) {
  const styles = useStyles();
  const conversation = useConversation();
  const { message } = useNamedMessage(seq);
  const mayUnpin = useChatState((chat, { me }) => canManage(standingIn(chat, me.id)));
  const unpin = useAction(() => setPinned(conversation, null));
  if (!message || message.deletedAt !== undefined) return null;
  return (
    <View style={styles.bar}>
      <Touchable onPress={() => conversation.reader.goToMessage(seq)} style={styles.jump}>
        <Excerpt seq={seq} caption={() => "Pinned message"} />
      </Touchable>
      {mayUnpin && <IconButton icon={PinOff} iconSize={18} color="muted" label="Unpin" onPress={unpin.mutate} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  jump: {
    flex: 1,
    minHeight: size.target + space.xs,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.lg,
  },
}));
