import { createGroup, LIMITS, type UserId } from "@messenger/contract";
import { useEffect, useState } from "react";
import { useAccount, useAction } from "../../account";
import { showChat } from "../../navigation";
import { Block, Button, Screen, Text, useDiscardGuard } from "../../ui";
import { PeoplePicker } from "../new-chat/PeoplePicker";
import { reportAddition } from "./addition";
import { DetailsFields, useDetailsForm, type Details } from "./DetailsForm";
import { wordsFor } from "./wording";

const PURPOSE = {
  group: "Everyone in a group can write. You can add people next, or share an invite link later.",
  channel: "Only admins post in a channel. Subscribers read and react, and can't see each other.",
};

/** Two steps: the details, then who to add. */
function Creation({ type }: { type: "group" | "channel" }) {
  const { api, chats } = useAccount();
  const { people } = wordsFor(type);
  const form = useDetailsForm({ title: "", description: "" });
  const [details, setDetails] = useState<Details | null>(null);
  const [userIds, setUserIds] = useState<UserId[]>([]);

  const create = useAction(async (chosen: Details) => {
    const created = await api(createGroup, { body: { type, ...chosen, userIds } });
    // It exists now. If this fails the next catch-up brings it, whereas trying again would make a second one.
    await chats.refresh(created.chatId).catch(() => {});
    return created;
  });
  const created = create.data;
  useDiscardGuard(form.formState.isDirty && !created);
  useEffect(() => {
    if (!created) return;
    showChat(created.chatId);
    reportAddition(created);
  }, [created]);

  if (details) {
    return (
      <Screen
        title={`Add ${people}`}
        subtitle={userIds.length > 0 ? `${userIds.length} selected` : "Optional"}
        scroll={false}
        onBack={() => setDetails(null)}
        footer={
          <Button
            label={`Create ${type}`}
            busy={!create.isIdle && !create.isError}
            onPress={() => create.mutate(details)}
          />
        }
      >
        <PeoplePicker
          selected={userIds}
          onChange={setUserIds}
          max={LIMITS.membersAddedAtOnce}
          includeBots={type === "group"}
        />
      </Screen>
    );
  }

  const next = () => void form.handleSubmit(setDetails)();
  return (
    <Screen title={`New ${type}`} footer={<Button label="Next" onPress={next} />}>
      <Block>
        <Text variant="note" color="muted">
          {PURPOSE[type]}
        </Text>
        <DetailsFields form={form} type={type} onSubmit={next} />
      </Block>
    </Screen>
  );
}

export const NewGroupScreen = () => <Creation type="group" />;
export const NewChannelScreen = () => <Creation type="channel" />;
