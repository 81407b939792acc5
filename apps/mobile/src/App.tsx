import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import AppWindow from "lucide-react-native/icons/app-window";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { messenger } from "./account";
import { launch, start, useLaunch } from "./account/launch";
import { ErrorBoundary } from "./features/crash-reports/ErrorBoundary";
import { SignInScreen } from "./features/sign-in/SignInScreen";
import { SignedIn } from "./SignedIn";
import { size, themedStyles, useTheme } from "./theme";
import { ThemeProvider } from "./theme/ThemeProvider";
import { EmptyState, Screen } from "./ui";

void preventAutoHideAsync();
const takeOver = launch();

export function App() {
  // Nothing draws until the saved theme and session are read, which needs no network.
  const starting = useLaunch((state) => state === "starting");
  useEffect(() => {
    if (!starting) hide();
  }, [starting]);
  if (starting) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <Column>
              <ErrorBoundary>
                <Content />
              </ErrorBoundary>
            </Column>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Content() {
  const state = useLaunch();
  const session = useStore(messenger.session);
  if (state === "elsewhere") {
    return (
      <Screen>
        <EmptyState
          icon={AppWindow}
          title="Secure Messenger is open in another tab"
          action={{ label: "Use here", onPress: takeOver }}
        />
      </Screen>
    );
  }
  if (state === "failed") {
    return (
      <Screen>
        <EmptyState
          icon={CircleAlert}
          title="Couldn't read this device's storage"
          action={{ label: "Try again", onPress: start }}
        />
      </Screen>
    );
  }
  if (session.status === "loading") return null;
  if (session.status === "signedOut") return <SignInScreen {...session} />;
  return <SignedIn key={session.account.deviceId} {...session} />;
}

/** On a wide window the app keeps a readable width. */
function Column({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const wide = useWindowDimensions().width > size.column;
  return (
    <SafeAreaView edges={["left", "right"]} style={styles.window}>
      <StatusBar style={useTheme().scheme === "dark" ? "light" : "dark"} />
      <View style={[styles.column, wide && styles.ruled]}>{children}</View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, alignItems: "center", backgroundColor: colors.card },
  column: { flex: 1, width: "100%", maxWidth: size.column, backgroundColor: colors.page },
  ruled: {
    borderStartWidth: StyleSheet.hairlineWidth,
    borderEndWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
}));
