import { foldText } from "@messenger/contract";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import CATEGORIES from "rn-emoji-keyboard/src/assets/emojis.json";
import { radius, size, space, themedStyles } from "../../../theme";
import { EmptyState, SearchField, Text, Touchable } from "../../../ui";

const GRID_HEIGHT = 6 * size.target;
const MOST_MATCHES = 100;

function matching(query: string) {
  const wanted = foldText(query.trim());
  return CATEGORIES.flatMap(({ data }) => data)
    .filter(({ emoji, name, keywords }) => [emoji, name, ...keywords].some((word) => foldText(word).includes(wanted)))
    .slice(0, MOST_MATCHES);
}

/** The library's list of emoji in a grid of our own, since its keyboard gives its keys no roles or names. */
export function EmojiPicker({ onPick }: { onPick: (emoji: string) => void }) {
  const styles = useStyles();
  const [query, setQuery] = useState("");
  const [category, setCategory] = useState(CATEGORIES[0]);
  const emojis = query.trim() ? matching(query) : (category?.data ?? []);
  return (
    <>
      <SearchField label="Find an emoji" value={query} onChangeText={setQuery} />
      <ScrollView key={category?.title} nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.pane}>
        <View style={styles.grid}>
          {emojis.map(({ emoji, name }) => (
            <Touchable key={emoji} aria-label={name} onPress={() => onPick(emoji)} style={styles.key}>
              <Text variant="name" allowFontScaling={false}>
                {emoji}
              </Text>
            </Touchable>
          ))}
        </View>
        {emojis.length === 0 && <EmptyState title="Nothing found" />}
      </ScrollView>
      <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tabs}>
        {CATEGORIES.map((tab) => (
          <Touchable
            key={tab.title}
            role="tab"
            aria-label={tab.title.replaceAll("_", " and ")}
            aria-selected={tab === category}
            onPress={() => {
              setCategory(tab);
              setQuery("");
            }}
            style={[styles.key, tab === category && styles.current]}
          >
            <Text variant="title" allowFontScaling={false}>
              {tab.data[0]?.emoji}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  pane: { height: GRID_HEIGHT, borderBottomWidth: 1, borderColor: colors.divider },
  grid: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: space.lg },
  key: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
  },
  tabs: { paddingHorizontal: space.lg, paddingTop: space.sm },
  current: { backgroundColor: colors.selected },
}));
