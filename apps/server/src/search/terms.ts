import { foldText } from "@messenger/contract";

/** The lexemes that a message is indexed under, separated by spaces. */
export const indexTerms = (text: string): string => (foldText(text).match(/[\p{L}\p{N}]{1,64}/gu) ?? []).join(" ");
