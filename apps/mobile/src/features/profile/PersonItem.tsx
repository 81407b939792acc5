import type { UserId } from "@messenger/contract";
import type { ReactNode } from "react";
import { useProfile } from "../../account";
import { navigate } from "../../navigation";
import { Avatar, PersonRow, Row } from "../../ui";

/** A row that opens someone's profile. `action` draws a control of its own for the person so named. */
export function PersonItem({ userId, action }: { userId: UserId; action?: (name: string) => ReactNode }) {
  const profile = useProfile(userId);
  if (!profile) return <Row leading={<Avatar name="" />} label="Loading…" action={action?.("this person")} />;
  return (
    <PersonRow
      profile={profile}
      action={action?.(profile.displayName)}
      onPress={() => navigate("Profile", { userId })}
    />
  );
}
