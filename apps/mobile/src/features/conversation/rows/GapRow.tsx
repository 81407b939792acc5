import { useQuery } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { size, space } from "../../../theme";
import { Button, Spinner, Text } from "../../../ui";
import { useConversation } from "../context";
import type { PageCursor } from "../timeline/timeline";

/** Stands where cached history ends, and loads the page beyond. It is drawn well before it is scrolled to. */
export function GapRow({ cursor }: { cursor: PageCursor }) {
  const { account, chatId, reader } = useConversation();
  // A reader on the way elsewhere has no use for more of this stretch.
  const seeking = useStore(reader.store, (state) => state.seeking);
  const page = useQuery({
    queryKey: ["page", chatId, cursor],
    async queryFn() {
      await account.chats.loadPage(chatId, cursor ?? undefined);
      return null;
    },
    enabled: !seeking,
    gcTime: 0,
  });
  return (
    <View style={styles.gap}>
      {page.isError && !page.isFetching ? (
        <>
          <Text variant="preview" color="muted">
            Couldn't load {cursor && "before" in cursor ? "earlier" : "newer"} messages.
          </Text>
          <Button variant="text" label="Try again" onPress={page.refetch} />
        </>
      ) : (
        <Spinner />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: {
    minHeight: size.target,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.lg,
  },
});
