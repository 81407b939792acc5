import type { FileExport } from "./file-export";

export const fileExports: FileExport[] = [
  {
    label: "Save",
    // The browser downloads with its cookie, straight to disk, and shows its own progress.
    async run({ uri }, { name }) {
      Object.assign(document.createElement("a"), { href: uri, download: name }).click();
      return false;
    },
  },
];
