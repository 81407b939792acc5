import { isSameKeyword } from "@messenger/client";
import { keywordSchema, looksBlank, MAX_KEYWORDS } from "@messenger/contract";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useAccount, useAction } from "../../account";
import { Block, Button, describeError, Field, IconButton, Row, Screen, Section, useDiscardGuard } from "../../ui";
import { useNotificationSettings } from "./hooks";

function withKeyword(keywords: string[], typed: string): string[] | string {
  if (looksBlank(typed)) return "Enter a word or phrase";
  const { data: keyword, error } = keywordSchema.safeParse(typed);
  if (keyword === undefined) return error.issues[0]?.message ?? "That can't be a keyword";
  if (keywords.some((known) => isSameKeyword(known, keyword))) return "That one is already on the list";
  return keywords.length < MAX_KEYWORDS ? [...keywords, keyword] : `You can have ${MAX_KEYWORDS}. Remove one first.`;
}

export function KeywordsScreen() {
  const { people } = useAccount();
  const [{ keywords }, change] = useNotificationSettings();
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string | null>(null);
  useDiscardGuard(typed.trim() !== "");
  const save = useAction(
    ({ next }: { next: string[]; from: string }) => people.updateSettings({ notifications: { keywords: next } }),
    {
      onError(failure, { from }) {
        setTyped((since) => since || from);
        setError(describeError(failure));
      },
    },
  );

  function add() {
    const next = withKeyword(keywords, typed);
    setError(typeof next === "string" ? next : null);
    if (typeof next === "string") return;
    setTyped("");
    save.mutate({ next, from: typed });
  }

  return (
    <Screen title="Keywords">
      <Block>
        <Field
          label="New keyword"
          hint="It counts as a mention, so it alerts you in chats set to “Mentions only”. Case and accents don't matter."
          value={typed}
          error={error}
          autoCapitalize="none"
          submitBehavior="submit"
          onChangeText={setTyped}
          onSubmitEditing={add}
        />
        <Button label="Add" onPress={add} />
      </Block>
      {keywords.length > 0 && (
        <Section title="Your keywords">
          {keywords.map((keyword) => (
            <Row
              key={keyword}
              label={keyword}
              action={
                <IconButton
                  icon={X}
                  color="muted"
                  label={`Remove ${keyword}`}
                  onPress={() => change({ keywords: keywords.filter((other) => other !== keyword) })}
                />
              }
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
