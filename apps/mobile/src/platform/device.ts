import type { Platform as ClientPlatform } from "@messenger/client";
import { modelName } from "expo-device";
import { Platform } from "react-native";

export const device: ClientPlatform["device"] = {
  name: modelName ?? "Phone",
  platform: Platform.OS === "ios" ? "ios" : "android",
};
