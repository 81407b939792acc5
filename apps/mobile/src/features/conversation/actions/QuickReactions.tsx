import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { radius, size, space, themedStyles } from "../../../theme";
import { IconButton, Text, Touchable } from "../../../ui";

const QUICK_EMOJIS = ["👍", "❤️", "😂", "😮", "🙏"];

interface QuickReactionsProps {
  mine: string[];
  onPick: (emoji: string) => void;
  onMore: () => void;
}

export function QuickReactions({ mine, onPick, onMore }: QuickReactionsProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {QUICK_EMOJIS.map((emoji) => (
        <Touchable
          key={emoji}
          aria-label={mine.includes(emoji) ? `Remove ${emoji}` : `React with ${emoji}`}
          feedback="dim"
          onPress={() => onPick(emoji)}
          style={[styles.circle, mine.includes(emoji) && styles.mine]}
        >
          <Text variant="name" allowFontScaling={false}>
            {emoji}
          </Text>
        </Touchable>
      ))}
      <IconButton icon={Plus} label="More reactions" color="secondary" onPress={onMore} style={styles.circle} />
    </View>
  );
}

const CIRCLE = size.target + space.xs;

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", justifyContent: "space-evenly", paddingTop: space.xs, paddingBottom: space.md },
  circle: {
    width: CIRCLE,
    height: CIRCLE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  mine: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.selected },
}));
