export * from "./alerts";
export * from "./files";
export type * from "./interface";
export type * from "./platform";
export type * from "./state";
export * from "./selectors";
