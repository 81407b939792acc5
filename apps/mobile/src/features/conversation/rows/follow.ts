import { Linking } from "react-native";
import { navigate } from "../../../navigation";
import { showError } from "../../../ui";
import type { Span } from "./spans";

const INVITE_PATH = /^\/join\/([\w-]+)\/?$/;
const PROFILE_PATH = /^\/u\/(\w+)\/?$/;

/** Mentions and this server's invites and profiles open in the app, and everything else in the browser. */
export function follow(span: Exclude<Span, { kind: "plain" }>, serverUrl: string): void {
  if (span.kind === "mention") return navigate("ProfileLink", { username: span.username });
  const path = span.url.startsWith(`${serverUrl}/`) ? span.url.slice(serverUrl.length) : "";
  const code = INVITE_PATH.exec(path)?.[1];
  const username = PROFILE_PATH.exec(path)?.[1];
  if (code) navigate("Join", { code });
  else if (username) navigate("ProfileLink", { username });
  else Linking.openURL(span.url).catch(showError);
}
