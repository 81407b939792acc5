import type { ReactNode } from "react";
import { create } from "zustand";
import type { IconShape } from "./Icon";

export interface MenuItem {
  label: string;
  onPress: () => unknown;
  icon?: IconShape;
  description?: string;
  destructive?: boolean;
  /** Set on every item, it makes the menu a choice, with a tick at the current one. */
  selected?: boolean;
  /** Draws a rule above the item. */
  separated?: boolean;
}

export interface Menu {
  title?: string;
  /** Drawn above the items. It can call `closeMenu`. */
  header?: ReactNode;
  /** Falsy entries are left out, so that `canEdit && { … }` works. */
  items: (MenuItem | false | null | undefined)[];
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null leaves only the confirming button. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

interface Prompts {
  menu: (Menu & { id: number }) | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
}

export const usePrompts = create<Prompts>(() => ({ menu: null, question: null }));

let lastMenuId = 0;

/** Opens a sheet of actions. It closes as one is pressed, and a rejected action is shown as a toast. */
export const showMenu = (menu: Menu): void => usePrompts.setState({ menu: { ...menu, id: ++lastMenuId } });

export const closeMenu = (): void => usePrompts.setState({ menu: null });

/** Resolves true if the user confirms. */
export function confirm(question: Question): Promise<boolean> {
  usePrompts.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed: boolean) {
      usePrompts.setState({ question: null });
      resolve(confirmed);
    }
    usePrompts.setState({ question: { ...question, answer } });
  });
}

export function dismissPrompts(): void {
  closeMenu();
  usePrompts.getState().question?.answer(false);
}
