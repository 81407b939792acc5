import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { haptic } from "../platform/haptics";
import { themedStyles } from "../theme";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** A row is tinted while pressed; anything with a fill of its own is dimmed. */
  feedback?: "tint" | "dim";
  /** A long press, a right click, the menu key or a screen reader's action. */
  onMenu?: () => void;
}

const LONG_PRESS_MS = 400;
const MENU_ACTIONS = [{ name: "longpress", label: "More actions" }];

/** When the latest finger came down, on any control with a menu. */
let touchedAt = 0;

const menuProps = (onMenu: () => void) => ({
  delayLongPress: LONG_PRESS_MS,
  onLongPress() {
    haptic();
    onMenu();
  },
  onTouchStart({ timeStamp }: GestureResponderEvent) {
    touchedAt = timeStamp;
  },
  // A browser follows a lifted finger with a click, which would land on the new sheet and close it or choose from it.
  onTouchEnd(event: GestureResponderEvent) {
    if (event.cancelable && event.timeStamp - touchedAt >= LONG_PRESS_MS) event.preventDefault();
  },
  onContextMenu(event: { preventDefault(): void }) {
    event.preventDefault();
    onMenu();
  },
  accessibilityActions: MENU_ACTIONS,
  onAccessibilityAction: onMenu,
});

/** A button, unless given another role, that shows when it is pressed. */
export function Touchable({ style, feedback = "tint", onMenu, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles[feedback], props.disabled && styles.dim]}
      {...(onMenu && menuProps(onMenu))}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({ tint: { backgroundColor: colors.raised }, dim: { opacity: 0.55 } }));
