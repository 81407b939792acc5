export type { ColorName } from "./colors";
export * from "./metrics";
export { themedStyles, useTheme } from "./theme";
