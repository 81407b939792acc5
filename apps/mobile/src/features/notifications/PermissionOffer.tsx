import { useState } from "react";
import { View } from "react-native";
import { useAccountState } from "../../account";
import { stayConnected } from "../../platform/stay-connected";
import { space, themedStyles } from "../../theme";
import { Button, showError, SwitchRow, Text } from "../../ui";
import { useAlerts, useAlertsState } from "./service";

export const STAY_CONNECTED = {
  label: "Stay connected",
  description: "Alerts arrive at once when the app is closed. Shows a quiet notice and uses some battery.",
};

/** Gives the reason before the system asks. It waits for a first chat, when there is something to be alerted of. */
export function PermissionOffer() {
  const styles = useStyles();
  const alerts = useAlerts();
  const hasChat = useAccountState(({ chatOrder }) => chatOrder.length > 0);
  const isDue = useAlertsState(
    ({ permission, preferences }) =>
      !preferences.offered && (permission === "undecided" || (permission === "granted" && stayConnected !== null)),
  );
  const [keepsConnection, setKeepsConnection] = useState(stayConnected !== null);
  if (!hasChat || !isDue) return null;

  const accept = () =>
    Promise.all([
      alerts.requestPermission(),
      alerts.setPreferences({ offered: true, enabled: true, stayConnected: keepsConnection }),
    ]).catch(showError);

  return (
    <View role="region" aria-label="Notification permission" style={styles.offer}>
      <View style={styles.texts}>
        <Text weight="600">Know when someone writes</Text>
        <Text variant="note" color="secondary">
          Get an alert for new messages while you're away. You can mute any chat later.
        </Text>
      </View>
      {stayConnected && <SwitchRow {...STAY_CONNECTED} value={keepsConnection} onChange={setKeepsConnection} />}
      <View style={styles.buttons}>
        <Button variant="text" label="Not now" onPress={() => void alerts.setPreferences({ offered: true })} />
        <Button variant="text" label="Turn on" onPress={() => void accept()} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  offer: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.divider },
  texts: { paddingHorizontal: space.lg, paddingTop: space.md, gap: space.xxs },
  buttons: { flexDirection: "row", justifyContent: "flex-end", paddingHorizontal: space.xs },
}));
