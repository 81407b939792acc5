import { messageStatus, type MessageStatus, type PendingMessage } from "@messenger/client";
import type { Message } from "@messenger/contract";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import { memo, type ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { size, space } from "../../../theme";
import { Icon, Text, Touchable } from "../../../ui";
import { AttachmentView } from "../../media/AttachmentView";
import { showMessageMenu, showPendingMenu } from "../actions/message-menu";
import { useChatState, useConversation } from "../context";
import { ForwardedLabel, ForwardOrigin } from "./ForwardOrigin";
import { MessageText } from "./MessageText";
import { Quote } from "./Quote";
import { Reactions } from "./Reactions";
import { RowFrame } from "./RowFrame";

const MARKS = {
  sending: { icon: Clock, label: "Sending", size: 14 },
  sent: { icon: Check, label: "Sent" },
  delivered: { icon: CheckCheck, label: "Delivered" },
  read: { icon: CheckCheck, label: "Read", color: "accent" },
  failed: { icon: CircleAlert, label: "Failed", color: "danger" },
} satisfies Record<MessageStatus, ComponentProps<typeof Icon>>;

function StatusMark({ status }: { status: MessageStatus }) {
  return (
    <View style={styles.mark}>
      <Icon size={16} {...MARKS[status]} />
    </View>
  );
}

/** Subscribes by itself, so that a receipt redraws a tick and not its row. */
function Ticks({ message }: { message: Message }) {
  return <StatusMark status={useChatState((chat) => messageStatus(chat, message))} />;
}

interface RowProps {
  id: string;
  startsGroup: boolean;
}

export const MessageRow = memo(function MessageRow({ message, ...row }: RowProps & { message: Message }) {
  const conversation = useConversation();
  const { senderId, createdAt, seq, replyToSeq } = message;
  const tinted = useStore(conversation.reader.store, (state) => state.tintedSeq === seq);
  const openMenu = () => showMessageMenu(conversation, message);
  const frame = { ...row, senderId, createdAt, tinted, onMenu: openMenu };

  if (message.deletedAt !== undefined) {
    return (
      <RowFrame {...frame}>
        <Text variant="message" color="muted" style={styles.deleted}>
          Message deleted
        </Text>
      </RowFrame>
    );
  }
  return (
    <RowFrame {...frame} mark={senderId === conversation.account.userId && <Ticks message={message} />}>
      {message.forwarded && <ForwardOrigin seq={seq} />}
      {replyToSeq !== undefined && <Quote seq={replyToSeq} onMenu={openMenu} />}
      {message.attachment && <AttachmentView message={message} onLongPress={openMenu} />}
      <MessageText text={message.text ?? ""} edited={message.editedAt !== undefined} />
      {message.reactions?.length ? <Reactions message={message} onMenu={openMenu} /> : null}
    </RowFrame>
  );
});

export const PendingRow = memo(function PendingRow({ pending, ...row }: RowProps & { pending: PendingMessage }) {
  const { account } = useConversation();
  const openMenu = () => showPendingMenu(account, pending);
  const retry = pending.status === "failed" ? () => account.messages.retry(pending.clientId) : undefined;
  return (
    <RowFrame
      {...row}
      senderId={account.userId}
      createdAt={pending.createdAt}
      mark={<StatusMark status={pending.status} />}
      onPress={retry}
      onMenu={openMenu}
    >
      {pending.forwarded && <ForwardedLabel />}
      {pending.replyToSeq !== undefined && <Quote seq={pending.replyToSeq} onMenu={openMenu} />}
      {pending.file && <AttachmentView message={pending} onLongPress={openMenu} />}
      <MessageText text={pending.text} />
      {retry && (
        <Touchable feedback="dim" onPress={retry} onMenu={openMenu} style={styles.retry}>
          <Text variant="preview" color="danger">
            {pending.error?.message ?? "Not sent."}{" "}
            <Text variant="preview" color="danger" weight="700">
              Tap to retry
            </Text>
          </Text>
        </Touchable>
      )}
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  mark: { width: 16, height: 21, alignItems: "center", justifyContent: "center" },
  deleted: { fontStyle: "italic" },
  // The target reaches over the text above, which retries too.
  retry: { minHeight: size.target, marginTop: -space.xxl, paddingTop: space.xxl },
});
