import { cleanUsername, findUsers } from "@messenger/contract";
import Copy from "lucide-react-native/icons/copy";
import EyeOff from "lucide-react-native/icons/eye-off";
import Share from "lucide-react-native/icons/share";
import UserSearch from "lucide-react-native/icons/user-search";
import { useAccount, useAccountState, useApiQuery } from "../../account";
import { navigate, useParams } from "../../navigation";
import {
  Block,
  Button,
  copyText,
  EmptyState,
  Loaded,
  Notice,
  QrCode,
  Screen,
  Section,
  shareLink,
  Text,
} from "../../ui";
import { ProfileDetails } from "./ProfileScreen";

const LIMITED_REACH = {
  contacts: "Only your contacts can find you, so this link shows nothing to anyone else.",
  nobody: "You can't be found by username, so this link works only for people on that setting's Always list.",
};

export function ShareProfileScreen() {
  const { displayName, username, settings } = useAccountState(({ me }) => me);
  const link = `${useAccount().serverUrl}/u/${username}`;
  const { base } = settings.privacy.search;
  return (
    <Screen title="Link and QR code">
      <Section
        padded
        footer="It opens your profile for people with an account on this server, and changes with your username."
      >
        <QrCode value={link} label="QR code of your profile link" />
        <Text variant="title" centered>
          {displayName}
        </Text>
        <Text variant="note" color="muted" centered selectable>
          {link}
        </Text>
      </Section>
      <Block>
        {base !== "everyone" && (
          <Notice icon={EyeOff} text={LIMITED_REACH[base]}>
            <Button
              label="Change who can find me"
              variant="outlined"
              onPress={() => navigate("Audience", { topic: "search" })}
            />
          </Notice>
        )}
        <Button icon={Share} label="Share link" onPress={() => shareLink(link)} />
        <Button icon={Copy} label="Copy link" variant="outlined" onPress={() => copyText(link, "Link copied")} />
      </Block>
    </Screen>
  );
}

/** Found by the ordinary search, so a link reveals nobody whom a search would not. */
function LinkedProfile({ username }: { username: string }) {
  const me = useAccountState((state) => state.me);
  const search = useApiQuery(findUsers, { query: { q: username } }, { enabled: username !== me.username });
  if (username === me.username) return <ProfileDetails userId={me.id} />;
  return (
    <Loaded query={search}>
      {(people) => {
        const person = people.find((profile) => profile.username === username);
        const hint = "The username may have changed, or its owner may not want to be found. Ask them for a new link.";
        return person ? (
          <ProfileDetails userId={person.id} />
        ) : (
          <EmptyState icon={UserSearch} title="Nothing found" hint={hint} />
        );
      }}
    </Loaded>
  );
}

export function ProfileLinkScreen() {
  const { serverUrl } = useAccount();
  const { username, server = serverUrl } = useParams<"ProfileLink">();
  return (
    <Screen title="Profile">
      {server === serverUrl ? (
        <LinkedProfile username={cleanUsername(username)} />
      ) : (
        <EmptyState
          icon={UserSearch}
          title="This profile is on another server"
          hint={`The link is for ${server}, and you are signed in to ${serverUrl}.`}
        />
      )}
    </Screen>
  );
}
