import { regenerateBotToken, type UserId } from "@messenger/contract";
import Copy from "lucide-react-native/icons/copy";
import { useEffect } from "react";
import { useAccount, useAction } from "../../account";
import { Button, confirm, copyText, Section, Text } from "../../ui";
import { forgetFreshToken, useFreshToken } from "./fresh-token";

export function TokenSection({ botId }: { botId: UserId }) {
  const { api, serverUrl } = useAccount();
  const token = useFreshToken((fresh) => (fresh.botId === botId ? fresh.token : undefined));
  useEffect(() => forgetFreshToken, []);
  const regenerate = useAction(() => api(regenerateBotToken, { params: { botId } }), {
    onSuccess: (issued) => useFreshToken.setState({ botId, ...issued }),
  });

  async function askToRegenerate() {
    const message = "The current token stops working at once.";
    if (await confirm({ title: "Regenerate the token?", message, confirmLabel: "Regenerate", destructive: true })) {
      regenerate.mutate();
    }
  }

  return (
    <Section title="Token" padded footer={`Set your bot library's API address to ${serverUrl}`}>
      {token ? (
        <Text selectable variant="note" weight="600">
          {token}
        </Text>
      ) : null}
      <Text variant="note" color="muted">
        {token
          ? "Copy it now: it is shown only once. Anyone who has it controls this bot."
          : "A token is shown only once. If it is lost or has leaked, make a new one."}
      </Text>
      {token ? <Button label="Copy token" icon={Copy} onPress={() => copyText(token, "Token copied")} /> : null}
      <Button label="Regenerate token" variant="outlined" busy={regenerate.isPending} onPress={askToRegenerate} />
    </Section>
  );
}
