import { completeMention, mentionAt } from "./mention-query";

test("a mention is the @name that the caret stands in", () => {
  expect(mentionAt("hi @Ad", 6)?.prefix).toBe("ad");
  expect(mentionAt("@", 1)?.prefix).toBe("");
  expect(mentionAt("hi @ada there", 13)).toBeNull();
  expect(mentionAt("ada@example", 11)).toBeNull();
});

test("completing replaces the whole name, also in the middle of a text", () => {
  expect(completeMention("hi @adx there", mentionAt("hi @adx there", 6), "ada_byron")).toBe("hi @ada_byron there");
});
