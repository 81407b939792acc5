/** A way to keep the socket open while the app is not in front. */
export interface StayConnected {
  isRunning(): boolean;
  /** The system allows a start only while the app is in front. */
  set(running: boolean): Promise<void>;
}

/** Only Android has one. */
export const stayConnected = null as StayConnected | null;
