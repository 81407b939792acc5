import { useContext, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AccountContext } from "../account/context";
import { space, themedStyles } from "../theme";
import { ConnectionBanner } from "./ConnectionBanner";
import { Header, type HeaderProps } from "./Header";

interface ScreenProps extends Partial<HeaderProps> {
  /** In place of the standard header. With neither this nor a title, the screen has none. */
  header?: ReactNode;
  /** Turn it off for a screen that holds a list, which then sees to the bottom inset itself. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Room for a footer and a field's error between the field and the keyboard. */
const KEYBOARD_CLEARANCE = 112;

export function Screen({ header, title, scroll = true, footer, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const signedIn = useContext(AccountContext) !== null;
  return (
    <View role="main" style={styles.screen}>
      {header ?? (title === undefined ? <View style={{ height: top }} /> : <Header title={title} {...headerProps} />)}
      {signedIn && <ConnectionBanner />}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: space.xxl + (footer ? 0 : bottom) }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
}));
