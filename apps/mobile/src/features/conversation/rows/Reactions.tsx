import type { Message } from "@messenger/contract";
import { View } from "react-native";
import { radius, size, space, themedStyles } from "../../../theme";
import { Text, Touchable } from "../../../ui";
import { toggleReaction } from "../actions/reacting";
import { useConversation } from "../context";

export function Reactions({ message, onMenu }: { message: Message; onMenu: () => void }) {
  const styles = useStyles();
  const conversation = useConversation();
  return (
    <View style={styles.pills}>
      {message.reactions?.map(({ emoji, count }) => {
        const mine = message.myReactions?.includes(emoji) ?? false;
        return (
          <Touchable
            key={emoji}
            role="checkbox"
            aria-checked={mine}
            aria-label={`${emoji} ${count}`}
            feedback="dim"
            onPress={() => toggleReaction(conversation, message, emoji)}
            onMenu={onMenu}
            style={styles.target}
          >
            <View style={[styles.pill, mine && styles.mine]}>
              <Text variant="note">{emoji}</Text>
              <Text variant="preview" weight="600" color={mine ? "text" : "secondary"}>
                {count.toLocaleString()}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pills: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xs },
  // The target is taller than its pill, and overlaps the space around it.
  target: { minWidth: size.target, minHeight: size.target, marginVertical: -space.xs, justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  mine: { borderColor: colors.accent, backgroundColor: colors.selected },
}));
