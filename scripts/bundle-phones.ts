// Bundles the app for iOS and Android, which catches imports that only a browser accepts.
import { expo } from "./expo";

// Hermes' compiler has no build for Linux on Arm.
await expo(["export", "--platform", "ios", "--platform", "android", "--no-bytecode", "--output-dir", ".expo/bundles"]);
