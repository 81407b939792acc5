import { splitGraphemes } from "unicode-segmenter/grapheme";

const firstCharacter = (word: string) => splitGraphemes(word.replace(/^\p{P}+/u, "")).next().value ?? "";

const withoutAside = (name: string) => name.replace(/(\S)\s+\(.*\)/, "$1");

/** The first character of the first two words, never half an emoji. "Ben (work)" is B. */
export const initials = (name: string): string =>
  withoutAside(name).split(/\s+/).map(firstCharacter).filter(Boolean).slice(0, 2).join("").toUpperCase();
