import type { ChatType } from "@messenger/contract";

const GROUP = { noun: "group", title: "Group", people: "members", heading: "Members" };
const CHANNEL = { noun: "channel", title: "Channel", people: "subscribers", heading: "Subscribers" };

export const wordsFor = (type: ChatType) => (type === "channel" ? CHANNEL : GROUP);
