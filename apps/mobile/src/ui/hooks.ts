import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStack } from "../navigation/hooks";
import { confirm } from "./prompts";

/** The value, once it has stopped changing. */
export function useDebounced<Value>(value: Value, delayMs = 250): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}

/** Asks before leaving a screen that holds unsaved typing. Pass false while saving, so that the save can leave. */
export function useDiscardGuard(hasChanges: boolean): void {
  const stack = useStack();
  usePreventRemove(hasChanges, async ({ data }) => {
    const question = { title: "Discard changes?", confirmLabel: "Discard", cancelLabel: "Keep editing" };
    if (await confirm({ ...question, destructive: true })) stack.dispatch(data.action);
  });
}
