import { getMessageOrigin } from "@messenger/contract";
import Forward from "lucide-react-native/icons/forward";
import { StyleSheet, View } from "react-native";
import { useApiQuery } from "../../../account";
import { navigate } from "../../../navigation";
import { size, space } from "../../../theme";
import { Icon, Text, Touchable } from "../../../ui";
import { useConversation } from "../context";

const FRESH_MS = 60_000;

export function ForwardedLabel({ name, linked }: { name?: string | null; linked?: boolean }) {
  return (
    <View style={styles.label}>
      <Icon icon={Forward} size={14} />
      <Text variant="preview" color="muted" numberOfLines={1} style={styles.text}>
        {name ? "Forwarded from " : "Forwarded"}
        <Text variant="preview" weight="600" color={linked ? "accent" : "muted"}>
          {name}
        </Text>
      </Text>
    </View>
  );
}

/** What I may know of a forward's author is the server's to say, viewer by viewer. */
export function ForwardOrigin({ seq }: { seq: number }) {
  const { chatId } = useConversation();
  const { data } = useApiQuery(getMessageOrigin, { params: { chatId, seq } }, { staleTime: FRESH_MS });
  const userId = data?.userId;
  if (!userId) return <ForwardedLabel name={data?.name} />;
  return (
    <Touchable role="link" feedback="dim" onPress={() => navigate("Profile", { userId })} style={styles.link}>
      <ForwardedLabel name={data.name} linked />
    </Touchable>
  );
}

const LABEL_HEIGHT = 20;

const styles = StyleSheet.create({
  label: { minHeight: LABEL_HEIGHT, flexDirection: "row", alignItems: "center", gap: space.xs },
  text: { flexShrink: 1 },
  // A full-size target in the space of one line.
  link: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    marginVertical: (LABEL_HEIGHT - size.target) / 2,
    paddingVertical: (size.target - LABEL_HEIGHT) / 2,
  },
});
