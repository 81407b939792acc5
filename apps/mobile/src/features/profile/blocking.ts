import { confirm } from "../../ui";

export const BLOCK_EFFECT =
  "What they send while blocked never reaches you, and they aren't told. Your name and your posts in shared groups stay visible to them; your photo, bio, username and last seen don't.";

export const confirmBlock = (name: string): Promise<boolean> =>
  confirm({ title: `Block ${name}?`, message: BLOCK_EFFECT, confirmLabel: "Block", destructive: true });
