import { createMessenger } from "@messenger/client";
import { clientPlatform } from "../platform/client-platform";

/** Only a development build may use plain HTTP to anything but loopback. */
export const messenger = createMessenger(clientPlatform, { allowPlainHttp: __DEV__ });
