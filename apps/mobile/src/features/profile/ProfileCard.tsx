import type { Profile } from "@messenger/contract";
import { StyleSheet } from "react-native";
import { Avatar, Block, formatPresence, Text } from "../../ui";

/** A person as a viewer has them. "View as" draws it too, so that it shows exactly what others get. */
export function ProfileCard({ profile }: { profile: Profile }) {
  const details = [profile.username && `@${profile.username}`, formatPresence(profile)].filter(Boolean).join(" · ");
  return (
    <Block centered>
      <Avatar round size={96} name={profile.displayName} path={profile.avatarUrl} />
      <Text variant="name" centered selectable style={styles.line}>
        {profile.displayName}
      </Text>
      {details ? (
        <Text variant="note" color="muted" centered selectable style={styles.line}>
          {details}
        </Text>
      ) : null}
      {profile.bio ? (
        <Text variant="message" color="secondary" centered selectable style={styles.line}>
          {profile.bio}
        </Text>
      ) : null}
    </Block>
  );
}

const styles = StyleSheet.create({ line: { maxWidth: "100%" } });
