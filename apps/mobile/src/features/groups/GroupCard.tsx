import type { ChatInfo } from "@messenger/contract";
import Megaphone from "lucide-react-native/icons/megaphone";
import { Avatar, Block, formatMemberCount, Text } from "../../ui";

type Described = Pick<ChatInfo, "type" | "title" | "description" | "memberCount"> & { avatarUrl?: string | null };

export function GroupCard({ info }: { info: Described }) {
  return (
    <Block centered>
      <Avatar
        name={info.title ?? ""}
        path={info.avatarUrl}
        icon={info.type === "channel" ? Megaphone : undefined}
        size={96}
        round
      />
      <Text role="heading" aria-level={2} variant="name" centered style={{ maxWidth: "100%" }}>
        {info.title}
      </Text>
      <Text variant="note" color="muted">
        {formatMemberCount(info)}
      </Text>
      {info.description ? (
        <Text variant="message" color="secondary" centered selectable style={{ maxWidth: "100%" }}>
          {info.description}
        </Text>
      ) : null}
    </Block>
  );
}
