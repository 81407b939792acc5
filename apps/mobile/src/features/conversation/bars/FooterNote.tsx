import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, themedStyles } from "../../../theme";
import { Text } from "../../../ui";

export function FooterNote({ text, children }: { text: string; children?: ReactNode }) {
  return (
    <View style={useStyles().note}>
      <Text variant="note" color="muted" centered>
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  note: { gap: space.md, padding: space.lg, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
}));
