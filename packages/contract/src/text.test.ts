import { expect, test } from "bun:test";
import { emojiSchema, findMentions, fitsWithin, foldText, nameText, truncate, usernameSchema } from "./text";

test("a username may be typed with @, capitals, outer spaces or wide letters", () => {
  expect([" @Test_User1 ", "ｔｅｓｔ_user1"].map((typed) => usernameSchema.parse(typed))).toEqual([
    "test_user1",
    "test_user1",
  ]);
});

test("a name cannot look blank or reverse the text around it", () => {
  expect(
    ["", " ", "\u3164", "\u200b\u2800", "\u0301"].map((name) => nameText(64).safeParse(name).success),
  ).not.toContain(true);
  expect(nameText(64).parse("\u202eAnn\n  Lee")).toBe("Ann Lee");
});

test("one character cannot hold endless accents", () => {
  expect(fitsWithin(`e${"\u0301".repeat(100)}`, 2)).toBe(false);
});

test("shortening never cuts an emoji", () => {
  expect(truncate("👨‍👩‍👧‍👦".repeat(3), 2)).toBe("👨‍👩‍👧‍👦…");
  expect(truncate("👨‍👩‍👧‍👦".repeat(2), 2)).toBe("👨‍👩‍👧‍👦".repeat(2));
});

test("folding ignores case and accents, and keeps Japanese voicing", () => {
  expect(foldText("CAFÉ Straße Счёт が")).toBe("cafe strasse счет が");
});

test("an address or a path is not a mention", () => {
  expect(findMentions("(@Alice) bob@example.org example.org/@carol").map(({ username }) => username)).toEqual([
    "alice",
  ]);
});

test("a reaction is exactly one emoji", () => {
  expect(["👍🏽", "🇺🇦", "1️⃣", "a", "👍👍", "1"].map((each) => emojiSchema.safeParse(each).success)).toEqual([
    true,
    true,
    true,
    false,
    false,
    false,
  ]);
});
