import ChevronDown from "lucide-react-native/icons/chevron-down";
import { View } from "react-native";
import { useStore } from "zustand";
import { radius, size, space, themedStyles } from "../../../theme";
import { Badge, IconButton, Spinner } from "../../../ui";
import { useChatState, useConversation } from "../context";

/** Floats over the list while the reader is away from the latest message, or on the way to another. */
export function JumpToLatest() {
  const styles = useStyles();
  const { reader } = useConversation();
  const away = useStore(reader.store, (state) => state.centre !== null);
  const seeking = useStore(reader.store, (state) => state.seeking);
  const unread = useChatState((chat) => (away ? chat.unread.length : 0));
  if (!away && !seeking) return null;
  return (
    <View style={styles.float}>
      {seeking ? (
        <Spinner />
      ) : (
        <IconButton icon={ChevronDown} label="Jump to latest" color="secondary" onPress={reader.goToLatest} />
      )}
      {unread > 0 && (
        <View style={styles.count}>
          <Badge value={unread} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  float: {
    position: "absolute",
    end: space.sm,
    bottom: space.md,
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  count: { position: "absolute", top: -space.md, pointerEvents: "none" },
}));
