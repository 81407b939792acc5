import type { Draft, LocalFile } from "@messenger/client";
import { characterCount, fitsWithin, LIMITS, looksBlank } from "@messenger/contract";
import { useEffect, useRef, useState } from "react";
import { useStore } from "zustand";
import { fileAccess } from "../../../platform/files";
import { showError } from "../../../ui";
import { useChatState, useConversation, type Subject } from "../context";

function lengthProblem(text: string): string | null {
  const sent = text.trim();
  if (fitsWithin(sent, LIMITS.messageLength)) return null;
  const over = characterCount(sent) - LIMITS.messageLength;
  const limit = `A message can have up to ${LIMITS.messageLength.toLocaleString("en-US")} characters.`;
  return over > 0 ? `${limit} Remove ${over.toLocaleString("en-US")} to send it.` : `${limit} Shorten it to send it.`;
}

/** A picked file that is left unsent is removed from the device. */
function usePickedFile() {
  const [file, setFile] = useState<LocalFile>();
  const held = useRef<LocalFile>(undefined);
  const drop = () => void (held.current && fileAccess.discard(held.current).catch(showError));
  useEffect(() => drop, []);
  function hold(next?: LocalFile) {
    held.current = next;
    setFile(next);
  }
  function pick(next: LocalFile) {
    drop();
    hold(next);
  }
  return { file, hold, pick };
}

/** What is being written. An edit has its own text, so the draft waits untouched beneath it. */
export function useComposer() {
  const { account, chatId, subject: subjectStore } = useConversation();
  const subject = useStore(subjectStore);
  const [draft, setDraft] = useState(() => account.store.getState().drafts[chatId] ?? "");
  const [rewrite, setRewrite] = useState<{ of: Subject; text: string }>();
  const { file, hold, pick } = usePickedFile();
  const original = useChatState(({ messages }) => (subject?.mode === "edit" ? messages[subject.seq] : undefined));

  const editing = subject?.mode === "edit";
  const text = editing ? (rewrite?.of === subject ? rewrite.text : (original?.text ?? "")) : draft;
  const problem = lengthProblem(text);
  const hasContent = !looksBlank(text) || Boolean(editing ? original?.attachment : file);
  const clearSubject = () => subjectStore.setState(null, true);

  function saveDraft(next: string) {
    setDraft(next);
    account.chats.setDraft(chatId, next);
  }

  function type(next: string) {
    if (editing) return setRewrite({ of: subject, text: next });
    saveDraft(next);
    if (next) account.chats.notifyTyping(chatId);
  }

  /** Sends as an answer to the message being replied to, if there is one. */
  function send(content: Omit<Draft, "replyToSeq">) {
    clearSubject();
    return account.messages.send(chatId, {
      ...content,
      replyToSeq: subject?.mode === "reply" ? subject.seq : undefined,
    });
  }

  /** The field empties at once. If the device cannot store the message, all of it comes back. */
  async function submit(silent?: boolean) {
    if (!hasContent || problem) return;
    try {
      if (editing) {
        clearSubject();
        if (text.trim() !== original?.text) await account.messages.edit({ chatId, seq: subject.seq }, text);
      } else {
        saveDraft("");
        hold(undefined);
        await send({ text, file, silent });
      }
    } catch (error) {
      subjectStore.setState(subject, true);
      if (!editing) {
        saveDraft(text + (account.store.getState().drafts[chatId] ?? ""));
        hold(file);
      }
      showError(error);
    }
  }

  return {
    text,
    file: editing ? undefined : file,
    subject,
    problem,
    hasContent,
    type,
    pick,
    forgetFile: () => hold(undefined),
    clearSubject,
    submit: (silent?: boolean) => void submit(silent),
    /** Sends a recording, and leaves the draft alone. */
    sendNow: (content: Pick<Draft, "text" | "file">) => void send(content).catch(showError),
  };
}
