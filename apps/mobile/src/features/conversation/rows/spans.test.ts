import { findSpans } from "./spans";

const marks = (text) => findSpans(text).flatMap((span) => span.url ?? span.username ?? []);

test.each([
  ["see https://example.com/a?b=1.", ["https://example.com/a?b=1"]],
  ["(example.com)", ["https://example.com"]],
  ["write to ada@example.com", ["mailto:ada@example.com"]],
  ["@Ada_Byron, look at https://example.com/@someone", ["ada_byron", "https://example.com/@someone"]],
  ["javascript:alert(1) file:///etc/passwd", []],
  ["https://example.com/\u202egpj.exe", []],
  ["明天在北京开会 👨‍👩‍👧", []],
])("finds the links and mentions in %j, and loses no text", (text, expected) => {
  expect(marks(text)).toEqual(expected);
  expect(
    findSpans(text)
      .map((span) => span.text)
      .join(""),
  ).toBe(text);
});
