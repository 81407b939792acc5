import type { Profile } from "@messenger/contract";
import type { ComponentProps } from "react";
import { Avatar } from "./Avatar";
import { Row } from "./Row";

/** How a person appears in any kind of row. */
export const personContent = (profile: Profile) => ({
  label: profile.displayName,
  description: profile.username ? `@${profile.username}${profile.isBot ? " · bot" : ""}` : undefined,
  leading: <Avatar name={profile.displayName} path={profile.avatarUrl} online={profile.online} />,
});

export function PersonRow({ profile, ...row }: { profile: Profile } & Partial<ComponentProps<typeof Row>>) {
  return <Row chevron={false} {...personContent(profile)} {...row} />;
}
