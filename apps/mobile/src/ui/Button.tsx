import type { StyleProp, ViewStyle } from "react-native";
import { radius, size, space, themedStyles, type ColorName } from "../theme";
import { Icon, type IconShape } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: "filled" | "outlined" | "text";
  destructive?: boolean;
  icon?: IconShape;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = "filled", destructive, icon, busy, disabled, style }: ButtonProps) {
  const styles = useStyles();
  const filled = variant === "filled";
  const [onFill, plain] = destructive ? (["onDanger", "danger"] as const) : (["onAccent", "accent"] as const);
  const ink = filled ? onFill : plain;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      feedback={filled ? "dim" : "tint"}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], filled && destructive && styles.danger, style]}
    >
      {busy ? <Spinner color={ink} decorative /> : icon && <Icon icon={icon} color={ink} />}
      <Text weight="600" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconShape;
  label: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, color = "accent", iconSize = 22, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      feedback="dim"
      disabled={props.disabled}
      onPress={() => onPress()}
      style={[styles.iconButton, props.style]}
    >
      <Icon icon={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
  },
  filled: { paddingVertical: space.md, backgroundColor: colors.accent },
  outlined: { paddingVertical: space.md - 1, borderWidth: 1, borderColor: colors.border },
  text: { paddingHorizontal: space.md },
  danger: { backgroundColor: colors.danger },
  label: { flexShrink: 1 },
  iconButton: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
}));
