import { splitByMatches, truncate } from "@messenger/contract";
import { Text } from "react-native";
import { themedStyles } from "../../theme";

const WORDS_BEFORE = 4;
const LONGEST_LEAD = 40;

/** Drops what would push the first match out of sight. */
function leadUpTo(text: string): string {
  if (text.length <= LONGEST_LEAD) return text;
  const words = text.split(" ").slice(-WORDS_BEFORE).join(" ");
  return `…${
    words.length <= LONGEST_LEAD
      ? words
      : Array.from(words)
          .slice(-LONGEST_LEAD / 2)
          .join("")
  }`;
}

/** The inside of a `Text`, with the query's matches marked. */
export function Highlighted({ text, query }: { text: string; query: string }) {
  const styles = useStyles();
  const parts = splitByMatches(text.replace(/\s+/g, " "), query).slice(0, 20);
  return parts.map((part, index) => {
    if (!part.matches) return index === 0 && parts.length > 1 ? leadUpTo(part.text) : truncate(part.text, 300);
    return (
      <Text key={index} testID="match" style={styles.match}>
        {part.text}
      </Text>
    );
  });
}

const useStyles = themedStyles((colors) => ({ match: { color: colors.text, backgroundColor: colors.highlight } }));
