import { endOtherSessions, endSession, listSessions, type Session } from "@messenger/contract";
import Globe from "lucide-react-native/icons/globe";
import LogOut from "lucide-react-native/icons/log-out";
import Smartphone from "lucide-react-native/icons/smartphone";
import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { useAccount, useAction, useApiQuery } from "../../account";
import { confirm, formatMoment, IconButton, Loaded, Row, Screen, Section } from "../../ui";

const PLATFORMS = { ios: "iOS", android: "Android", web: "Browser" };
const ENDING_EFFECT = "An ended session is cut off at once and wipes its device. Its secret chats are lost.";

function SessionRow({ session, onEnd }: { session: Session; onEnd?: () => void }) {
  const { deviceName, platform, current, lastActiveAt, createdAt } = session;
  const activity = current ? "active now" : `last active ${formatMoment(lastActiveAt)}`;
  return (
    <Row
      icon={platform === "web" ? Globe : Smartphone}
      label={deviceName}
      description={`${PLATFORMS[platform]} · ${activity}\nSigned in ${formatMoment(createdAt)}`}
      action={onEnd && <IconButton icon={X} color="danger" label={`End session on ${deviceName}`} onPress={onEnd} />}
    />
  );
}

export function SessionsScreen() {
  const account = useAccount();
  const sessions = useApiQuery(listSessions, {});
  const { refetch } = sessions;
  useEffect(() => account.on("account:update", () => void refetch()), [account, refetch]);

  const end = useAction(
    async (session: Session | null) => {
      const title = session ? `End the session on ${session.deviceName}?` : "End all other sessions?";
      const confirmLabel = session ? "End session" : "End sessions";
      if (!(await confirm({ title, message: ENDING_EFFECT, confirmLabel, destructive: true }))) return;
      await (session ? account.api(endSession, { params: { id: session.id } }) : account.api(endOtherSessions));
    },
    { invalidates: [listSessions] },
  );

  return (
    <Screen title="Active sessions">
      <Loaded query={sessions}>
        {(all) => {
          const others = all.filter(({ current }) => !current);
          return (
            <>
              <Section title="This device">
                {all.map((session) => session.current && <SessionRow key={session.id} session={session} />)}
              </Section>
              <Section title="Other devices" footer="If you don't recognise one, end it and change your password.">
                {others.length === 0 && <Row label="You aren't signed in anywhere else" />}
                {others.map((session) => (
                  <SessionRow key={session.id} session={session} onEnd={() => end.mutate(session)} />
                ))}
              </Section>
              {others.length > 0 && (
                <Section>
                  <Row icon={LogOut} tone="danger" label="End all other sessions" onPress={() => end.mutate(null)} />
                </Section>
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
