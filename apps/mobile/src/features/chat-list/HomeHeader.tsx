import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import Search from "lucide-react-native/icons/search";
import SquarePen from "lucide-react-native/icons/square-pen";
import UserRound from "lucide-react-native/icons/user-round";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAccountState } from "../../account";
import { navigate } from "../../navigation";
import { radius, size, space, themedStyles } from "../../theme";
import { Avatar, Icon, IconButton, Text, Touchable } from "../../ui";

export function HomeHeader({ offersNewChat }: { offersNewChat: boolean }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const focused = useIsFocused();
  const locked = useAccountState((state) => state.attention.locked);
  const [name, avatarUrl] = useAccountState(({ me }) => [me.displayName, me.avatarUrl] as const);
  return (
    <View style={[styles.header, { paddingTop: top + space.xs }]}>
      {focused && !locked && <StatusBar style="light" />}
      <View style={styles.bar}>
        <Text role="heading" variant="title" color="onHeader" style={styles.title}>
          Chats
        </Text>
        {offersNewChat && (
          <IconButton icon={SquarePen} label="New chat" color="onHeader" onPress={() => navigate("NewChat")} />
        )}
        <Touchable aria-label="Settings" feedback="dim" onPress={() => navigate("Settings")} style={styles.me}>
          <Avatar name={name} path={avatarUrl} icon={UserRound} size={32} round />
        </Touchable>
      </View>
      <Touchable aria-label="Search" feedback="dim" onPress={() => navigate("Search")} style={styles.search}>
        <Icon icon={Search} size={18} color="onHeaderMuted" />
        <Text variant="message" color="onHeaderMuted">
          Search
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { gap: space.xs, paddingBottom: space.md, backgroundColor: colors.header },
  bar: { flexDirection: "row", alignItems: "center", paddingStart: space.lg, paddingEnd: 10 },
  title: { flex: 1 },
  me: { width: size.target, height: size.target, alignItems: "center", justifyContent: "center" },
  search: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginHorizontal: space.lg,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.headerField,
  },
}));
