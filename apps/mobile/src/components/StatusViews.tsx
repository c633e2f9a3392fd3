import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { NOT_FOUND, OFFLINE, toFailure } from "@/lib/api/failure";
import { layout, SPACE } from "@/styles/layout";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Heading, Text } from "./Text";

interface MessageViewProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next step: usually one button. */
  children?: ReactNode;
}

/** Stands where content would, and says what happened and what to do next. */
export function MessageView({
  icon,
  title,
  message,
  children,
}: MessageViewProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[layout.centred, styles.view]}>
      <View
        style={[
          layout.centred,
          styles.disc,
          { backgroundColor: colors.surfaceVariant },
        ]}
      >
        <Icon name={icon} size={32} colour="primary" />
      </View>
      <Heading style={layout.centredText}>{title}</Heading>
      <Text colour="onSurfaceVariant" style={layout.centredText}>
        {message}
      </Text>
      <View style={styles.steps}>{children}</View>
    </View>
  );
}

export function LoadingView(): ReactElement {
  const { colors } = useTheme();

  return (
    <View accessible aria-label="Loading" style={[layout.centred, styles.view]}>
      <ActivityIndicator size="large" color={colors.primary} />
    </View>
  );
}

export function OfflineView({
  message = "This loads by itself once you are connected again.",
}: {
  message?: string;
}): ReactElement {
  return (
    <MessageView
      icon="cloud-off-outline"
      title="You're offline"
      message={message}
    />
  );
}

interface FailureViewProps {
  error: unknown;
  onRetry: () => void;
}

export function FailureView({
  error,
  onRetry,
}: FailureViewProps): ReactElement {
  const { status, reason, message } = toFailure(error);
  if (reason === OFFLINE.reason) return <OfflineView />;
  if (status === NOT_FOUND)
    return (
      <MessageView
        icon="eye-off-outline"
        title="Not available"
        message={message}
      />
    );

  return (
    <MessageView
      icon="alert-circle-outline"
      title="That didn't load"
      message={message}
    >
      <Button kind="outlined" label="Try again" onPress={onRetry} />
    </MessageView>
  );
}

interface QueryState {
  data?: unknown;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface LoadedProps<Query extends QueryState> {
  query: Query;
  children: (data: NonNullable<Query["data"]>) => ReactNode;
}

/** Shows a query's data as soon as there is any, and keeps it while a refresh runs or fails. */
export function Loaded<Query extends QueryState>({
  query,
  children,
}: LoadedProps<Query>): ReactNode {
  if (query.data) return children(query.data);
  if (query.error && !query.isFetching)
    return <FailureView error={query.error} onRetry={query.refetch} />;
  return <LoadingView />;
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.lg },
  disc: { width: 64, height: 64, borderRadius: 32, marginBottom: SPACE.xs },
  steps: { gap: SPACE.sm, marginTop: SPACE.sm, maxWidth: "100%" },
});
