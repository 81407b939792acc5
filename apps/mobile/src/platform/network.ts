import NetInfo from "@react-native-community/netinfo";

// By default NetInfo probes a Google address, and a server on the local network needs no internet anyway.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells at once whether the device has a network, and again at each change. */
export const onNetwork = (listener: (connected: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
