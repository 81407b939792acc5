import { reloadAppAsync } from "expo";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactNode } from "react";
import { View } from "react-native";
import { crashReporter } from "../../platform/crash-reporter";
import { themedStyles } from "../../theme";
import { EmptyState } from "../../ui";

function Crashed() {
  return (
    <View role="alert" style={useStyles().page}>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        hint="Your chats and unsent messages are kept. Restart the app to carry on."
        action={{ label: "Restart", onPress: () => void reloadAppAsync() }}
      />
    </View>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    crashReporter.report(error);
  }

  override render() {
    return this.state.crashed ? <Crashed /> : this.props.children;
  }
}

const useStyles = themedStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
