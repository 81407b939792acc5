export type { ColorName, Colors } from "./colors";
export * from "./metrics";
export { themedStyles, useTheme } from "./theme";
