import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { radius, space, themedStyles } from "../../theme";
import { IconButton, Text } from "../../ui";

interface TransferBarProps {
  direction: "upload" | "download";
  /** From 0 to 1. */
  progress: number;
  onCancel?: () => void;
}

export function TransferBar({ direction, progress, onCancel }: TransferBarProps) {
  const styles = useStyles();
  const percent = Math.floor(progress * 100);
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={direction === "upload" ? "Uploading" : "Downloading"}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text variant="caption" color="muted" aria-hidden style={styles.percent}>
        {percent}%
      </Text>
      {onCancel && <IconButton icon={X} iconSize={18} color="muted" label={`Cancel ${direction}`} onPress={onCancel} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center" },
  track: { flex: 1, height: 4, overflow: "hidden", borderRadius: radius.round, backgroundColor: colors.border },
  fill: { height: 4, backgroundColor: colors.accent },
  percent: { minWidth: 32, marginStart: space.sm, textAlign: "right", fontVariant: ["tabular-nums"] },
}));
