import type { AccountState } from "../state";
import type { Situation } from "./decide";

/** One look at the world, shared by every chat that is reconciled in it. */
export interface Moment {
  state: AccountState;
  situation: Situation;
  /** Alerts must name nothing. */
  sealed: boolean;
  /** The replica is up to date, so what it shows as unread really is. */
  informed: boolean;
  summaryIsShown: boolean;
}
