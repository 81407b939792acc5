import { searchTerms } from "@messenger/contract";

/** The lexemes that a message is indexed under, separated by spaces. */
export const indexTerms = (text: string): string => searchTerms(text).join(" ");

/** A `tsquery` for all these beginnings. Terms hold only letters, marks and digits, so none can act as an operator. */
export const prefixQuery = (terms: string[]): string => [...new Set(terms)].map((term) => `'${term}':*`).join(" & ");
