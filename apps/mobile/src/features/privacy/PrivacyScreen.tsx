import type { AudienceTopic, Privacy } from "@messenger/contract";
import Ban from "lucide-react-native/icons/ban";
import Bug from "lucide-react-native/icons/bug";
import Eye from "lucide-react-native/icons/eye";
import MessageCircle from "lucide-react-native/icons/message-circle";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useAccountState } from "../../account";
import { navigate } from "../../navigation";
import { crashReporter } from "../../platform/crash-reporter";
import { Row, Screen, Section, showToast, SwitchRow } from "../../ui";
import { useRelated } from "../profile/relation-lists";
import { useSaveSettings } from "../settings/useSaveSettings";
import { FIRST_MESSAGE_NAMES, summarize } from "./audience";
import { isStrict, STRICT_SUMMARY, strictChange } from "./strict-preset";
import { REACH_TOPICS, SEEN_TOPICS, TOPICS } from "./topics";

function StrictPreset({ privacy }: { privacy: Privacy }) {
  const save = useSaveSettings();
  if (isStrict(privacy)) {
    return (
      <Row
        icon={ShieldCheck}
        label="Strict privacy is on"
        description="To hide your username as well, change Find by username."
      />
    );
  }

  const change = strictChange(privacy);
  const before = Object.fromEntries(Object.entries(privacy).filter(([setting]) => setting in change));
  const undo = { label: "Undo", onPress: () => save.mutate({ privacy: before }) };
  return (
    <Row
      icon={ShieldCheck}
      tone="accent"
      label="Use strict privacy"
      description={STRICT_SUMMARY}
      onPress={() => save.mutate({ privacy: change }, { onSuccess: () => showToast("Privacy tightened", undo) })}
    />
  );
}

export function PrivacyScreen() {
  const { privacy, crashReports } = useAccountState(({ me }) => me.settings);
  const blocked = useRelated("isBlocked").length;
  const save = useSaveSettings();

  const topicRow = (topic: AudienceTopic) => (
    <Row
      key={topic}
      icon={TOPICS[topic].icon}
      label={TOPICS[topic].name}
      value={summarize(privacy[topic])}
      onPress={() => navigate("Audience", { topic })}
    />
  );

  return (
    <Screen title="Privacy">
      <Section>
        <Row
          icon={Eye}
          label="View as…"
          description="Check what a stranger, or anyone you choose, can see and do."
          onPress={() => navigate("ViewAs")}
        />
        <StrictPreset privacy={privacy} />
      </Section>
      <Section title="Who can see" footer="What you hide looks as if it was never set.">
        {SEEN_TOPICS.map(topicRow)}
      </Section>
      <Section title="Who can reach me">
        <Row
          icon={MessageCircle}
          label="Who can message me"
          value={FIRST_MESSAGE_NAMES[privacy.firstMessages]}
          onPress={() => navigate("FirstMessages")}
        />
        {REACH_TOPICS.map(topicRow)}
        <Row
          icon={Ban}
          label="Blocked"
          value={blocked > 0 ? blocked.toLocaleString() : "None"}
          onPress={() => navigate("Blocked")}
        />
      </Section>
      <Section
        footer={`Reports go to Firebase Crashlytics and hold no message text, name or token.${crashReporter.available ? "" : " This device sends none either way."}`}
      >
        <SwitchRow
          icon={Bug}
          label="Send crash reports"
          value={crashReports}
          onChange={(value) => save.mutate({ crashReports: value })}
        />
      </Section>
    </Screen>
  );
}
