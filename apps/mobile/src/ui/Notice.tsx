import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, space, themedStyles } from "../theme";
import { Icon, type IconShape } from "./Icon";
import { Text } from "./Text";

interface NoticeProps {
  text: string;
  tone?: "info" | "error";
  icon?: IconShape;
  /** Buttons, under the text. */
  children?: ReactNode;
}

/** A bordered box. An error is announced as it appears. */
export function Notice({ text, tone = "info", icon, children }: NoticeProps) {
  const styles = useStyles();
  const isError = tone === "error";
  return (
    <View style={[styles.box, styles[tone]]}>
      <View style={styles.line}>
        {icon && <Icon icon={icon} color={isError ? "danger" : "accent"} />}
        <Text
          role={isError ? "alert" : undefined}
          variant="note"
          color={isError ? "danger" : "text"}
          style={styles.text}
        >
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { padding: space.md, gap: space.md, borderWidth: 1, borderRadius: radius.button },
  info: { borderColor: colors.divider, backgroundColor: colors.selected },
  error: { borderColor: colors.danger, backgroundColor: colors.dangerSurface },
  line: { flexDirection: "row", gap: space.md },
  text: { flex: 1 },
}));
