export { remoteSource } from "../platform/remote-source";
export { useAccount, useAccountState, useChat, useProfile, useWatchProfiles } from "./context";
export { endpointKey, useAction, useApiQuery } from "./queries";
export { messenger } from "./messenger";
