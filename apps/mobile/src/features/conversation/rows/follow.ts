import type { Account } from "@messenger/client";
import { findUsers, Refusal } from "@messenger/contract";
import { Linking } from "react-native";
import { navigate } from "../../../navigation";

const INVITE_PATH = /^\/join\/([\w-]+)\/?$/;
const PROFILE_PATH = /^\/u\/(\w+)\/?$/;

export async function followMention({ api, store }: Account, username: string): Promise<void> {
  const { me, profiles } = store.getState();
  if (username === me.username) return navigate("Settings");
  const isNamed = (profile: { username: string | null }) => profile.username === username;
  const person =
    Object.values(profiles).find(isNamed) ?? (await api(findUsers, { query: { q: username } })).find(isNamed);
  if (!person) throw new Refusal("not_found", `Nobody was found as @${username}.`);
  navigate("Profile", { userId: person.id });
}

/** This server's invites and profiles open in the app, and everything else in the browser. */
export async function followLink(account: Account, url: string): Promise<void> {
  const path = url.startsWith(`${account.serverUrl}/`) ? url.slice(account.serverUrl.length) : "";
  const code = INVITE_PATH.exec(path)?.[1];
  const username = PROFILE_PATH.exec(path)?.[1];
  if (code) navigate("Join", { code });
  else if (username) await followMention(account, username.toLowerCase());
  else await Linking.openURL(url);
}
