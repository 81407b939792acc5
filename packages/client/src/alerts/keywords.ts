import { foldText, type Message } from "@messenger/contract";

/** Thai, Lao, Burmese, Khmer, Japanese, Chinese and Korean: no space need stand beside a word. */
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const WORD_PART = /[\p{L}\p{N}\p{M}]/u;

const comparable = (text: string) => foldText(text).replace(/\s+/g, " ").replaceAll("’", "'").trim();

const continuesWord = (character = "") => WORD_PART.test(character) && !UNSPACED.test(character);
const splitsWord = (text: string, index: number) => continuesWord(text[index - 1]) && continuesWord(text[index]);

function containsWord(text: string, word: string): boolean {
  for (let start = text.indexOf(word); start !== -1; start = text.indexOf(word, start + 1)) {
    if (!splitsWord(text, start) && !splitsWord(text, start + word.length)) return true;
  }
  return false;
}

export const isSameKeyword = (one: string, other: string): boolean => comparable(one) === comparable(other);

// What is in the tray is checked again at each change to its chat, so answers are kept.
const matchers = new WeakMap<readonly string[], { words: string[]; answers: WeakMap<Message, boolean> }>();

/** Matches whole words and phrases, ignoring case and accents: "art" is in "Art!" but not in "start". */
export function hasKeyword(message: Message, keywords: readonly string[]): boolean {
  if (keywords.length === 0 || !message.text) return false;
  let matcher = matchers.get(keywords);
  if (!matcher) {
    matcher = { words: keywords.map(comparable).filter(Boolean), answers: new WeakMap() };
    matchers.set(keywords, matcher);
  }
  let answer = matcher.answers.get(message);
  if (answer === undefined) {
    const text = comparable(message.text);
    answer = matcher.words.some((word) => containsWord(text, word));
    matcher.answers.set(message, answer);
  }
  return answer;
}
