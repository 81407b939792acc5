import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { cleanFileName, cleanMime, formatBytes, inertMime } from "./attachments";

test.each([
  ["счёт 50% 报告.pdf", "счёт 50% 报告.pdf"],
  ["گزارش\u200cها.txt", "گزارش\u200cها.txt"],
  ["../../etc/passwd", "passwd"],
  ["C:\\Users\\ann\\cv.docx", "cv.docx"],
  ["photo\u202egpj.exe", "photogpj.exe"],
  ["two\r\nlines.txt", "two lines.txt"],
  ["cafe\u0301.txt", "café.txt"],
  [".gitignore", ".gitignore"],
  ["..", "file"],
  ["folder/", "file"],
  [" \u200b", "file"],
])("the file name %j becomes %j", (given, expected) => {
  expect(cleanFileName(given)).toBe(expected);
});

test("a long name is shortened to what a file system takes, and keeps its extension", () => {
  const name = cleanFileName(`${"报告👩‍👩‍👧".repeat(100)}.pdf`);
  expect(name).toMatch(/^(报|告|👩‍👩‍👧)+…\.pdf$/u);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});

test("any name becomes one short path part", async () => {
  await fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 400, size: "max" }), (given) => {
      const name = cleanFileName(given);
      expect(name).toMatch(/^[^/\\\p{Cc}\u202a-\u202e]+$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});

test("types lose their parameters, and those that could run become bare bytes", () => {
  expect(cleanMime(" Audio/MP4; codecs=opus")).toBe("audio/mp4");
  expect(cleanMime("text/plain\r\nSet-Cookie: a=b")).toBe("application/octet-stream");
  expect(inertMime("video/mp4")).toBe("video/mp4");
  for (const mime of ["text/html", "image/svg+xml", "video/x+xml", "application/pdf"]) {
    expect(inertMime(mime)).toBe("application/octet-stream");
  }
});

test("sizes read as people write them", () => {
  expect([0, 900, 1536, 5 * 2 ** 20, 2 ** 31].map(formatBytes)).toEqual(["0 B", "900 B", "1.5 KB", "5 MB", "2 GB"]);
});
