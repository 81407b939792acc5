import type { Profile } from "@messenger/contract";
import Lock from "lucide-react-native/icons/lock";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessageCircle from "lucide-react-native/icons/message-circle";
import User from "lucide-react-native/icons/user";
import UserSearch from "lucide-react-native/icons/user-search";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useAccount } from "../../account";
import { navigate, showChat } from "../../navigation";
import { Avatar, Caption, EmptyState, List, PersonRow, Row, Screen, SearchField, showError, showMenu } from "../../ui";
import { useStartSecretChat } from "../secret/useStartSecretChat";
import { usePeople } from "./usePeople";

export function NewChatScreen() {
  const { chats } = useAccount();
  const startSecretChat = useStartSecretChat();
  const [typed, setTyped] = useState("");
  const { people, empty, query } = usePeople(typed);

  function choose({ id, displayName, isBot }: Profile) {
    const open = async () => showChat(await chats.openWith(id));
    if (isBot) return void open().catch(showError);
    showMenu({
      title: displayName,
      items: [
        { label: "Private chat", description: "On all your devices", icon: MessageCircle, onPress: open },
        {
          label: "Secret chat",
          description: "End-to-end encrypted, on this device only",
          icon: Lock,
          onPress: () => startSecretChat(id),
        },
        { label: "View profile", icon: User, separated: true, onPress: () => navigate("Profile", { userId: id }) },
      ],
    });
  }

  const shortcuts = (
    <>
      <Row leading={<Avatar name="" icon={Users} />} label="New group" onPress={() => navigate("NewGroup")} />
      <Row leading={<Avatar name="" icon={Megaphone} />} label="New channel" onPress={() => navigate("NewChannel")} />
      {people.length > 0 && <Caption>Contacts and recent</Caption>}
    </>
  );

  return (
    <Screen title="New chat" scroll={false}>
      <SearchField label="Find by username" value={typed} onChangeText={setTyped} />
      <List
        data={people}
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PersonRow profile={item} onPress={() => choose(item)} />}
        ListHeaderComponent={typed === "" ? shortcuts : undefined}
        empty={<EmptyState icon={UserSearch} {...empty} />}
      />
    </Screen>
  );
}
