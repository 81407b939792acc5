import BellOff from "lucide-react-native/icons/bell-off";
import { Block, Button, Notice, openSystemSettings } from "../../ui";
import { useAlertsState } from "./service";

export const openNotificationSettings = () => void openSystemSettings();

/** Shows while the system refuses this app's notifications. That is checked again on each return to the app. */
export function PermissionBanner() {
  if (useAlertsState((state) => state.permission) !== "denied") return null;
  return (
    <Block>
      <Notice icon={BellOff} text="Notifications are blocked, so you won't hear of messages while you're away.">
        <Button variant="outlined" label="Open system settings" onPress={openNotificationSettings} />
      </Notice>
    </Block>
  );
}
