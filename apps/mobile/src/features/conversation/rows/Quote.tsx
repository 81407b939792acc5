import { describeMessage } from "@messenger/client";
import { View } from "react-native";
import { useWatchProfiles } from "../../../account";
import { size, space, themedStyles } from "../../../theme";
import { Text, Touchable } from "../../../ui";
import { useChatState, useConversation, useNamedMessage } from "../context";
import { authorOf } from "./author";

/** Two lines that stand for another message, drawn from it so that they follow its edits and its deletion. */
export function Excerpt({ seq, caption }: { seq: number; caption?: (author: string) => string }) {
  const styles = useStyles();
  const { message, isLoading } = useNamedMessage(seq);
  const senderId = message?.senderId ?? null;
  useWatchProfiles(senderId ? [senderId] : []);
  const { author, text } = useChatState((chat, state) => {
    if (!message) return { author: "Message", text: isLoading ? "Loading…" : "Not available" };
    const isFolded = chat.info.type === "group" && senderId && state.relations[senderId]?.isBlocked;
    return {
      author: authorOf(chat, state, senderId).name,
      text: isFolded ? "From someone you blocked" : describeMessage(message, state.profiles),
    };
  });
  return (
    <View style={styles.excerpt}>
      <Text variant="preview" weight="600" color="accent" numberOfLines={1} style={styles.line}>
        {caption?.(author) ?? author}
      </Text>
      <Text variant="preview" color="secondary" numberOfLines={1} style={styles.line}>
        {text}
      </Text>
    </View>
  );
}

export function Quote({ seq, onMenu }: { seq: number; onMenu: () => void }) {
  const styles = useStyles();
  const { reader } = useConversation();
  return (
    <Touchable feedback="dim" onPress={() => reader.goToMessage(seq)} onMenu={onMenu} style={styles.quote}>
      <Excerpt seq={seq} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  quote: { minHeight: size.target, flexDirection: "row", alignItems: "center" },
  excerpt: { flex: 1, paddingStart: space.sm, borderStartWidth: 3, borderColor: colors.accent },
  line: { textAlign: "left" },
}));
