import { listMembers, type Profile } from "@messenger/contract";
import { keepPreviousData } from "@tanstack/react-query";
import { ScrollView } from "react-native";
import { useApiQuery } from "../../../account";
import { themedStyles } from "../../../theme";
import { PersonRow, useDebounced } from "../../../ui";
import { useConversation } from "../context";

const MOST_SUGGESTIONS = 20;
const FRESH_MS = 30_000;

/** Members whose username begins with `prefix`. The last answer is narrowed at once while the next is fetched. */
export function useMentionSuggestions(prefix: string | undefined): Profile[] {
  const { account, chatId } = useConversation();
  const { data } = useApiQuery(
    listMembers,
    { params: { chatId }, query: { q: useDebounced(prefix, 150) || undefined } },
    { enabled: prefix !== undefined, placeholderData: keepPreviousData, staleTime: FRESH_MS },
  );
  if (prefix === undefined) return [];
  return (data?.members ?? [])
    .map(({ profile }) => profile)
    .filter(({ id, username }) => id !== account.userId && username?.startsWith(prefix))
    .slice(0, MOST_SUGGESTIONS);
}

export function MentionSuggestions({ people, onPick }: { people: Profile[]; onPick: (username: string) => void }) {
  const styles = useStyles();
  return (
    <ScrollView role="group" aria-label="People to mention" keyboardShouldPersistTaps="always" style={styles.list}>
      {people.map((profile) => (
        <PersonRow key={profile.id} profile={profile} onPress={() => onPick(profile.username ?? "")} />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { flexGrow: 0, maxHeight: 210, borderTopWidth: 1, borderColor: colors.divider },
}));
