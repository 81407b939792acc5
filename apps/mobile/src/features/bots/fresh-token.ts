import type { UserId } from "@messenger/contract";
import { create } from "zustand";

/** A token that has just been issued. It is kept in memory, out of the address bar, until its screen closes. */
export const useFreshToken = create<{ botId?: UserId; token?: string }>(() => ({}));

export const forgetFreshToken = (): void => useFreshToken.setState({}, true);
