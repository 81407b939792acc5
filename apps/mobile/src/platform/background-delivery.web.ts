import type { BackgroundDelivery } from "./background-delivery";

export const backgroundDelivery: BackgroundDelivery = {
  mayBeSuspended: () => false,
  define() {},
  schedule: async () => {},
  describe: async () => ({
    atOnce: true,
    text: "Alerts arrive at once while this tab is open, even behind others. None arrive once it is closed.",
  }),
};
