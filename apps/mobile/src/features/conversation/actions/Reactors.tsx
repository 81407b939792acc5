import { listReactors, type MessageRef, type UserId } from "@messenger/contract";
import { useInfiniteQuery } from "@tanstack/react-query";
import { endpointKey, useAccount, useProfile } from "../../../account";
import { navigate } from "../../../navigation";
import { Button, closeMenu, EmptyState, Loaded, PersonRow, Text } from "../../../ui";

export function Reactors(params: MessageRef) {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: [...endpointKey(listReactors), params],
    queryFn: ({ pageParam }) => api(listReactors, { params, query: { after: pageParam } }),
    initialPageParam: undefined as UserId | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.reactors),
    gcTime: 0,
  });
  return (
    <Loaded query={query}>
      {(reactors) => (
        <>
          {reactors.length === 0 && <EmptyState title="No reactions" />}
          {reactors.map((reactor) => (
            <Reactor key={reactor.userId} {...reactor} />
          ))}
          {query.hasNextPage && (
            <Button variant="text" label="Show more" busy={query.isFetchingNextPage} onPress={query.fetchNextPage} />
          )}
        </>
      )}
    </Loaded>
  );
}

function Reactor({ userId, emojis }: { userId: UserId; emojis: string[] }) {
  const profile = useProfile(userId);
  function openProfile() {
    closeMenu();
    navigate("Profile", { userId });
  }
  if (!profile) return null;
  return (
    <PersonRow profile={profile} trailing={<Text variant="title">{emojis.join(" ")}</Text>} onPress={openProfile} />
  );
}
