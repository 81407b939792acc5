export interface TabEvents {
  /** This copy of the app may now use the device's data. */
  start(): Promise<void>;
  /** Another copy is live, or is about to be once this resolves. */
  standBy(): Promise<void>;
}

/** Keeps one copy of the app live at a time, and returns a way to take over. A phone only ever runs one. */
export function claimLiveTab(events: TabEvents): () => void {
  const start = () => void events.start();
  start();
  return start;
}
