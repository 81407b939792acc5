import type { RefObject } from "react";
import type { TextInputInstance, TextInputProps } from "react-native";

interface MessageFieldOptions {
  text: string;
  /** Enter on a real keyboard, unless Shift is down or an input method is still composing. */
  onEnter: () => void;
  onEscape: () => void;
}

/** What the composer's multi-line field needs on each platform to grow with its text and to take keys. */
export type UseMessageField = (
  field: RefObject<TextInputInstance | null>,
  options: MessageFieldOptions,
) => TextInputProps;
