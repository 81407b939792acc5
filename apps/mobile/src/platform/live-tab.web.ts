import type * as phone from "./live-tab";

const NAME = "live-tab";

export const claimLiveTab: typeof phone.claimLiveTab = (events) => {
  const channel = new BroadcastChannel(NAME);

  async function holdUntilAsked() {
    const asked = new Promise((resolve) => channel.addEventListener("message", resolve, { once: true }));
    await events.start();
    await asked;
    // The lock passes on only after this tab has saved its state.
    await events.standBy();
  }

  void navigator.locks.request(NAME, { ifAvailable: true }, (lock) => (lock ? holdUntilAsked() : events.standBy()));

  let claim = new AbortController();
  return () => {
    claim.abort();
    claim = new AbortController();
    navigator.locks.request(NAME, { signal: claim.signal }, holdUntilAsked).catch(() => {});
    channel.postMessage("take over");
  };
};
