import { cleanUsername, findUsers, foldText, type Profile } from "@messenger/contract";
import { useMemo } from "react";
import { useAccount, useAccountState, useApiQuery, useWatchProfiles } from "../../account";
import { useDebounced } from "../../ui";

const SHORTEST_LOOKUP = 3;

/** People to choose from: my contacts, then those I have chats with, then whoever the server finds by username. */
export function usePeople(typed: string) {
  const { userId } = useAccount();
  const relations = useAccountState((state) => state.relations);
  const peerIds = useAccountState((state) => state.chatOrder.flatMap((chatId) => state.chats[chatId]?.peerId ?? []));
  const contactIds = useMemo(
    () => Object.values(relations).flatMap((relation) => (relation.isContact ? relation.userId : [])),
    [relations],
  );
  useWatchProfiles(contactIds);
  const profiles = useAccountState((state) => state.profiles);

  const q = useDebounced(cleanUsername(typed));
  const query = useApiQuery(findUsers, { query: { q } }, { enabled: q.length >= SHORTEST_LOOKUP });
  const settled = q === cleanUsername(typed);
  const found = settled ? query.data : undefined;

  const people = useMemo(() => {
    const needle = foldText(cleanUsername(typed));
    const matches = (profile: Profile) => foldText(`${profile.displayName} ${profile.username ?? ""}`).includes(needle);
    const contacts = contactIds
      .flatMap((id) => profiles[id] ?? [])
      .sort((a, b) => a.displayName.localeCompare(b.displayName));
    const known = [...contacts, ...peerIds.flatMap((id) => profiles[id] ?? [])].filter(matches);
    const unique = new Map([...known, ...(found ?? [])].map((profile) => [profile.id, profile]));
    return [...unique.values()].filter((profile) => profile.id !== userId && !profile.isDeleted);
  }, [typed, contactIds, peerIds, profiles, found, userId]);

  const empty =
    typed.trim() === ""
      ? { title: "Find someone to talk to", hint: "Type their username. Your contacts will be listed here." }
      : { title: "Nobody found", hint: `Check the username, and type at least ${SHORTEST_LOOKUP} of its letters.` };

  return { people, empty, query: { ...query, isLoading: query.isLoading || !settled } };
}
