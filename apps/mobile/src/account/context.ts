import type { Account, AccountState, Chat } from "@messenger/client";
import type { ChatId, Profile, UserId } from "@messenger/contract";
import { createContext, useContext, useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error("This component needs a signed-in account above it.");
  return account;
}

/** Redraws only when the selected value changes. A fresh array or object of unchanged parts counts as unchanged. */
export function useAccountState<Selected>(select: (state: AccountState) => Selected): Selected {
  return useStore(useAccount().store, useShallow(select));
}

export const useChat = (chatId: ChatId): Chat | undefined =>
  useStore(useAccount().store, (state) => state.chats[chatId]);

/** Keeps these people's profiles loaded and live in the store while the component is mounted. */
export function useWatchProfiles(userIds: readonly UserId[]): void {
  const { people } = useAccount();
  const stableIds = useShallow((ids: readonly UserId[]) => ids)(userIds);
  useEffect(() => (stableIds.length > 0 ? people.watch(stableIds) : undefined), [people, stableIds]);
}

export function useProfile(userId: UserId | null | undefined): Profile | undefined {
  useWatchProfiles(userId ? [userId] : []);
  return useAccountState((state) => (userId ? state.profiles[userId] : undefined));
}
