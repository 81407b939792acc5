import { parseTimeOfDay } from "./time-of-day";

test.each([
  ["22:00", 1320],
  [" 7 ", 420],
  ["0730", 450],
  ["7.30", 450],
  ["10 PM", 1320],
  ["12:15 a.m.", 15],
  ["２２：３０", 1350],
  ["24:00", 0],
  ["24:01", null],
  ["13 pm", null],
  ["7:60", null],
  ["", null],
])("%p is minute %p of the day", (typed, minutes) => {
  expect(parseTimeOfDay(typed)).toBe(minutes);
});
