import ArrowUp from "lucide-react-native/icons/arrow-up";
import BellOff from "lucide-react-native/icons/bell-off";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { useEffect, useRef, useState } from "react";
import { TextInput, View, type TextInputInstance } from "react-native";
import { useMessageField } from "../../../platform/message-field";
import { radius, size, space, themedStyles, typography, useTheme } from "../../../theme";
import { Icon, IconButton, showMenu, Text, Touchable } from "../../../ui";
import { CommandMenu } from "../../bots/CommandMenu";
import { AttachButton } from "../../media/AttachButton";
import { AttachmentStrip } from "../../media/AttachmentStrip";
import { VoiceRecorder } from "../../media/VoiceRecorder";
import { useChatState, useConversation } from "../context";
import { Excerpt } from "../rows/Quote";
import { completeMention, mentionAt } from "./mention-query";
import { MentionSuggestions, useMentionSuggestions } from "./MentionSuggestions";
import { useComposer } from "./useComposer";

export function Composer() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { chatId } = useConversation();
  const chatType = useChatState(({ info }) => info.type);
  const composer = useComposer();
  const { text, file, subject, problem, hasContent, type, clearSubject, submit, sendNow } = composer;
  const field = useRef<TextInputInstance>(null);
  /** Counted from the end, which typing at the caret leaves unchanged. */
  const [caretFromEnd, setCaretFromEnd] = useState(0);
  const editing = subject?.mode === "edit";
  const mention = chatType === "group" ? mentionAt(text, Math.max(0, text.length - caretFromEnd)) : null;
  const suggested = useMentionSuggestions(mention?.prefix);
  const fieldProps = useMessageField(field, { text, onEnter: completeOrSend, onEscape: clearSubject });

  useEffect(() => {
    if (!subject) return;
    // A frame later, the sheet that chose the subject has let go of the focus.
    const frame = requestAnimationFrame(() => field.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [subject]);

  function pickMention(username: string) {
    if (!mention) return;
    type(completeMention(text, mention, username));
    setCaretFromEnd(0);
    field.current?.focus();
  }

  /** Enter finishes a half-typed name before it sends. */
  function completeOrSend() {
    const names = suggested.map(({ username }) => username);
    if (names[0] && !names.includes(mention?.prefix ?? "")) pickMention(names[0]);
    else submit();
  }

  function sendAndStay() {
    submit();
    field.current?.focus();
  }

  const showSendMenu = () =>
    showMenu({ items: [{ label: "Send without sound", icon: BellOff, onPress: () => submit(true) }] });
  const ready = hasContent && !problem;

  return (
    <>
      {suggested.length > 0 && <MentionSuggestions people={suggested} onPick={pickMention} />}
      {subject && (
        <View style={styles.subject}>
          <Excerpt seq={subject.seq} caption={(author) => (editing ? "Editing message" : `Replying to ${author}`)} />
          <IconButton
            icon={X}
            color="muted"
            label={editing ? "Cancel editing" : "Cancel reply"}
            onPress={clearSubject}
          />
        </View>
      )}
      {file && <AttachmentStrip file={file} onRemove={composer.forgetFile} />}
      {problem && (
        <Text role="alert" variant="preview" color="danger" style={styles.problem}>
          {problem}
        </Text>
      )}
      <View style={styles.row}>
        <View style={[styles.capsule, editing && styles.withoutAttach]}>
          {!editing && <AttachButton secret={chatType === "secret"} onPick={composer.pick} />}
          <View style={styles.fieldBox}>
            <TextInput
              ref={field}
              multiline
              aria-label="Message"
              aria-invalid={problem !== null}
              placeholder={file ? "Add a caption" : "Message"}
              placeholderTextColor={colors.muted}
              value={text}
              onChangeText={type}
              onSelectionChange={({ nativeEvent }) =>
                setCaretFromEnd(Math.max(0, text.length - nativeEvent.selection.end))
              }
              style={styles.field}
              {...fieldProps}
            />
          </View>
          {!editing && <CommandMenu chatId={chatId} />}
        </View>
        {hasContent || editing ? (
          <Touchable
            aria-label={editing ? "Save" : "Send"}
            feedback="dim"
            disabled={!ready}
            onPress={sendAndStay}
            onMenu={editing ? undefined : showSendMenu}
            style={[styles.send, ready && styles.ready]}
          >
            <Icon icon={editing ? Check : ArrowUp} size={22} color={ready ? "onAccent" : "muted"} />
          </Touchable>
        ) : (
          <VoiceRecorder onRecorded={(recording) => sendNow({ text: "", file: recording })} />
        )}
      </View>
    </>
  );
}

const TALLEST_FIELD = 160;

const useStyles = themedStyles((colors) => ({
  subject: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: space.xs,
    paddingStart: space.lg,
    paddingEnd: space.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  problem: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.dangerSurface },
  row: { flexDirection: "row", alignItems: "flex-end", gap: space.sm, padding: space.sm },
  capsule: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-end",
    borderRadius: radius.composer,
    backgroundColor: colors.raised,
  },
  withoutAttach: { paddingStart: space.lg },
  fieldBox: { flex: 1 },
  field: {
    ...typography.body,
    minHeight: size.target,
    maxHeight: TALLEST_FIELD,
    paddingVertical: (size.target - typography.body.lineHeight) / 2,
    paddingStart: 0,
    paddingEnd: space.lg,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  send: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  ready: { backgroundColor: colors.accent },
}));
