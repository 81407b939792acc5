import { splitGraphemes } from "unicode-segmenter/grapheme";

const firstCharacter = (word: string) => splitGraphemes(word.replace(/^\p{P}+/u, "")).next().value ?? "";

/** The first character of the first two words, never half an emoji. */
export const initials = (name: string): string =>
  name.split(/\s+/).map(firstCharacter).filter(Boolean).slice(0, 2).join("").toUpperCase();
