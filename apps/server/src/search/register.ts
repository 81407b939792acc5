import { searchMessages } from "@messenger/contract";
import type { Context } from "../core/context";
import { findMessages } from "./find";

export function registerSearch({ http, db }: Context): void {
  http.serve(searchMessages, "search", ({ viewer, query }) => findMessages(db, viewer, query));
}
