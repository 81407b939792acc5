import { View } from "react-native";
import { radius, space, themedStyles } from "../theme";
import { Text } from "./Text";

const formatBadge = (count: number): string => (count > 99 ? "99+" : String(count));

/** A count, or a sign such as "@". `quiet` is for a muted chat. */
export function Badge({ value, label, quiet }: { value: number | string; label?: string; quiet?: boolean }) {
  const styles = useStyles();
  return (
    <View role={label ? "img" : undefined} aria-label={label} style={[styles.badge, quiet && styles.quiet]}>
      <Text variant="caption" weight="700" color={quiet ? "secondary" : "onBrand"}>
        {typeof value === "number" ? formatBadge(value) : value}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: space.xs + space.xxs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
  quiet: { backgroundColor: colors.avatar },
}));
