import type { UseMessageField } from "./message-field.types";

/** A phone's field grows by itself, and its return key adds a line. */
export const useMessageField: UseMessageField = () => ({ submitBehavior: "newline", textAlignVertical: "center" });
