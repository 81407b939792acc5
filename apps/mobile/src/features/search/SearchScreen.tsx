import { searchChats } from "@messenger/client";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAccountState } from "../../account";
import { size, space, themedStyles } from "../../theme";
import { EmptyState, List, Screen, SearchField, Text, Touchable, useDebounced } from "../../ui";
import { ResultRow } from "./ResultRow";
import { useMessageSearch } from "./useMessageSearch";

const TABS = ["Chats", "Messages"] as const;

export function SearchScreen() {
  const styles = useStyles();
  const [typed, setTyped] = useState("");
  const [chosenTab, setChosenTab] = useState<(typeof TABS)[number]>();
  const q = useDebounced(typed.trim());
  const chatIds = useAccountState((state) => (q === "" ? [] : searchChats(state, q)));
  const { hits, offline, query } = useMessageSearch(q);
  // Until the user picks a tab, it is the one that has something to show.
  const tab = chosenTab ?? (q === "" || chatIds.length > 0 ? "Chats" : "Messages");

  const empty =
    q === "" ? (
      <EmptyState icon={Search} title="Search your chats" hint="Type a name, or a word from a message." />
    ) : (
      <EmptyState icon={SearchX} title="Nothing found" hint="Try fewer or shorter words." />
    );

  return (
    <Screen title="Search" scroll={false}>
      <SearchField label="Search" autoFocus value={typed} onChangeText={setTyped} />
      <View role="tablist" style={styles.tabs}>
        {TABS.map((name) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === tab}
            onPress={() => setChosenTab(name)}
            style={[styles.tab, name === tab && styles.current]}
          >
            <Text variant="message" weight="600" color={name === tab ? "accent" : "muted"}>
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
      {tab === "Messages" && offline && (
        <Text variant="preview" color="muted" style={styles.note}>
          Offline: searching only the messages saved on this device.
        </Text>
      )}
      {tab === "Chats" ? (
        <List
          key={tab}
          data={chatIds}
          keyExtractor={(id) => id}
          renderItem={({ item }) => <ResultRow chatId={item} query={q} />}
          empty={empty}
        />
      ) : (
        <List
          key={tab}
          data={hits}
          query={query}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ResultRow chatId={item.chatId} message={item} query={q} />}
          empty={empty}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  tabs: { flexDirection: "row", borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  tab: {
    flex: 1,
    minHeight: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 2,
    borderColor: colors.page,
  },
  current: { borderColor: colors.accent },
  note: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
