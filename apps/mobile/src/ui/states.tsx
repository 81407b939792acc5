import type { UseQueryResult } from "@tanstack/react-query";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { space, themedStyles } from "../theme";
import { Button } from "./Button";
import { Icon, type IconShape } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { describeError } from "./toast";

interface EmptyStateProps {
  title: string;
  hint?: string;
  icon?: IconShape;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ title, hint, icon, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {icon && <Icon icon={icon} size={40} />}
      <Text variant="heading" centered>
        {title}
      </Text>
      {hint ? (
        <Text variant="note" color="muted" centered>
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingState() {
  return (
    <View style={useStyles().state}>
      <Spinner />
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  return (
    <EmptyState
      icon={CircleAlert}
      title="Couldn't load this"
      hint={describeError(error)}
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, "data" | "error"> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, or its loading or error state. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
}

const useStyles = themedStyles(() => ({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm, padding: space.xxxl },
  action: { marginTop: space.md, paddingHorizontal: space.xxl },
}));
