import { NavigationContext } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useContext, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, size, space, themedStyles } from "../theme";
import { IconButton } from "./Button";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Before the title, such as an avatar. */
  leading?: ReactNode;
  /** After the title, such as a lock. */
  titleIcon?: ReactNode;
  onPressTitle?: () => void;
  /** Buttons at the trailing edge. */
  actions?: ReactNode;
  /** In place of going back in the stack. */
  onBack?: () => void;
}

export function Header({ title, subtitle, leading, titleIcon, onPressTitle, actions, onBack }: HeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const goBack = onBack ?? (navigation && (() => navigation.goBack()));
  const titles = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {titleIcon}
        </View>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View style={[styles.header, { paddingTop: top + space.xs }, !goBack && styles.withoutBack]}>
      {goBack && <IconButton icon={ChevronLeft} iconSize={28} label="Back" onPress={goBack} />}
      {onPressTitle ? (
        <Touchable onPress={() => onPressTitle()} style={styles.titles}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {actions}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  withoutBack: { paddingStart: space.xl },
  titles: {
    flex: 1,
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    borderRadius: radius.field,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: space.xs },
  title: { flexShrink: 1 },
}));
