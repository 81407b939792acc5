import type { QuietHours } from "@messenger/client";
import { useState } from "react";
import { useAccountState } from "../../account";
import { Button, ChoiceRow, Dialog, Field, Row, Screen, Section, SwitchRow } from "../../ui";
import { ChatOverrideRow } from "./ChatOverrideRow";
import { useNotificationSettings } from "./hooks";
import { QuietNow } from "./QuietNow";
import { deviceTimeZone, formatTimeOfDay, parseTimeOfDay, typeableTime } from "./time-of-day";

const DAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];
const WEEK = [1, 2, 3, 4, 5, 6, 0];

interface TimeRowProps {
  label: string;
  minutes: number;
  onChange: (minutes: number) => void;
}

function TimeRow({ label, minutes, onChange }: TimeRowProps) {
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  function close() {
    setTyped(null);
    setError(null);
  }

  function save() {
    const parsed = parseTimeOfDay(typed ?? "");
    if (parsed === null) return setError("Enter a time such as 22:30 or 7 am");
    onChange(parsed);
    close();
  }

  return (
    <>
      <Row label={label} value={formatTimeOfDay(minutes)} onPress={() => setTyped(typeableTime(minutes))} />
      {typed !== null && (
        <Dialog title={`Quiet ${label.toLowerCase()}`} onClose={close}>
          <Field
            label="Time"
            hint="For example 22:30 or 7 am"
            value={typed}
            error={error}
            autoFocus
            selectTextOnFocus
            keyboardType="numbers-and-punctuation"
            onChangeText={setTyped}
            onSubmitEditing={save}
          />
          <Button label="Save" onPress={save} />
          <Button variant="text" label="Cancel" onPress={close} />
        </Dialog>
      )}
    </>
  );
}

function describeSpan({ from, to, timeZone }: QuietHours): string {
  const length = from === to ? " Equal times mean a whole day." : to < from ? " Quiet ends on the next day." : "";
  return `Times are in ${timeZone.replaceAll("_", " ")}.${length}`;
}

export function QuietHoursScreen() {
  const [{ quietHours }, change] = useNotificationSettings();
  const breakingThrough = useAccountState(({ chats }) =>
    Object.values(chats).flatMap(({ info, membership }) => (membership.alerts.breaksQuietHours ? [info.id] : [])),
  );
  const { enabled, from, to, weekdays, timeZone } = quietHours;
  // Whoever sets a time means the clock in front of them. A new schedule also undoes an early end.
  const set = (part: Partial<QuietHours>) =>
    change({ quietHours: { ...quietHours, ...part, timeZone: deviceTimeZone() }, quietLiftedUntil: null });
  const toggleDay = (day: number) =>
    set({ weekdays: weekdays.includes(day) ? weekdays.filter((other) => other !== day) : [...weekdays, day] });

  return (
    <Screen title="Quiet hours">
      <QuietNow />
      <Section footer="Alerts are held on all your devices, and come as one summary when quiet ends.">
        <SwitchRow label="Use quiet hours" value={enabled} onChange={(on) => set({ enabled: on })} />
      </Section>
      {enabled && (
        <>
          <Section title="Times" footer={describeSpan(quietHours)}>
            <TimeRow label="From" minutes={from} onChange={(minutes) => set({ from: minutes })} />
            <TimeRow label="Until" minutes={to} onChange={(minutes) => set({ to: minutes })} />
            {timeZone !== deviceTimeZone() && (
              <Row tone="accent" label="Use this device's time zone" onPress={() => set({})} />
            )}
          </Section>
          <Section title="Days on which quiet begins">
            {WEEK.map((day) => (
              <ChoiceRow
                key={day}
                multiple
                label={DAY_NAMES[day] ?? ""}
                selected={weekdays.includes(day)}
                onPress={() => toggleDay(day)}
              />
            ))}
          </Section>
          <Section title="Chats that break through" footer="Choose this in a chat's own notification settings.">
            {breakingThrough.length === 0 && <Row label="None" />}
            {breakingThrough.map((chatId) => (
              <ChatOverrideRow key={chatId} chatId={chatId} />
            ))}
          </Section>
        </>
      )}
    </Screen>
  );
}
