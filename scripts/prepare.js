// Builds the package when npm packs it or installs it from git. Bun also runs this on every install, and needs no build.
import { execSync } from "node:child_process";

const { npm_command: command = "", npm_config_user_agent: agent = "" } = process.env;
if (agent.startsWith("npm/") && ["pack", "publish", "install"].includes(command)) {
  // To standard error, because `npm pack` prints the package's name on standard output.
  execSync("npm run --silent setup && npm run --silent build", { stdio: ["ignore", 2, 2] });
}
