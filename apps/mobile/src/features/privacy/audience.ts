import type { Audience, Privacy, UserId } from "@messenger/contract";

export type ExceptionList = "always" | "never";

export const BASE_NAMES: Record<Audience["base"], string> = {
  everyone: "Everyone",
  contacts: "My contacts",
  nobody: "Nobody",
};

export const FIRST_MESSAGE_NAMES: Record<Privacy["firstMessages"], string> = {
  everyone: "Everyone",
  requests: "Strangers go to Requests",
  contacts: "Contacts only",
};

/** "My contacts (+2, −1)". */
export function summarize({ base, always, never }: Audience): string {
  const exceptions = [always.length > 0 && `+${always.length}`, never.length > 0 && `−${never.length}`].filter(Boolean);
  return exceptions.length > 0 ? `${BASE_NAMES[base]} (${exceptions.join(", ")})` : BASE_NAMES[base];
}

/** Puts people on one list and off the other, or with null, off both. */
export function withExceptions(audience: Audience, userIds: UserId[], list: ExceptionList | null): Audience {
  const rebuild = (name: ExceptionList) => [
    ...audience[name].filter((userId) => !userIds.includes(userId)),
    ...(name === list ? userIds : []),
  ];
  return { base: audience.base, always: rebuild("always"), never: rebuild("never") };
}
