export interface MentionQuery {
  /** What has been typed after the @, up to the caret. */
  prefix: string;
  start: number;
  end: number;
}

const BEFORE_CARET = /(?:^|[^\p{L}\p{N}_@/])@(\w{0,32})$/u;
const LOOK_BACK = 35;

/** The @name that the caret stands in, if any. */
export function mentionAt(text: string, caret: number): MentionQuery | null {
  const prefix = BEFORE_CARET.exec(text.slice(Math.max(0, caret - LOOK_BACK), caret))?.[1];
  if (prefix === undefined) return null;
  const rest = /^\w*/.exec(text.slice(caret))?.[0] ?? "";
  return { prefix: prefix.toLowerCase(), start: caret - prefix.length - 1, end: caret + rest.length };
}

export const completeMention = (text: string, { start, end }: MentionQuery, username: string): string =>
  `${text.slice(0, start)}@${username} ${text.slice(end).replace(/^ /, "")}`;
