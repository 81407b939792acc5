import { chromium } from "@playwright/test";
import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { installedBrowser } from "./browser";

export default function prepare() {
  if (!installedBrowser() && !existsSync(chromium.executablePath())) {
    console.log("No Chrome or Chromium is installed, so Playwright is downloading one.");
    execFileSync("bun", ["x", "playwright", "install", "chromium"], { stdio: "inherit" });
  }
  execFileSync("bun", ["scripts/build-web.ts"], { stdio: "inherit" });
}
