import { formatBytes, type MessageRef } from "@messenger/contract";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAccount, useAccountState } from "../../account";
import { useParams } from "../../navigation";
import { space, themedStyles } from "../../theme";
import { EmptyState, IconButton, Loaded, Screen } from "../../ui";
import { fileOf, type MediaFile } from "./media-file";
import { MediaStage } from "./MediaStage";
import { TransferBar } from "./TransferBar";
import { useFileExport } from "./useFileExport";

function Viewer({ file }: { file: MediaFile }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { actions, download } = useFileExport(file);
  const [attempt, setAttempt] = useState(0);
  return (
    <Screen
      title={file.name}
      subtitle={formatBytes(file.sizeBytes)}
      scroll={false}
      actions={actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    >
      {download && (
        <View style={styles.download}>
          <TransferBar direction="download" {...download} />
        </View>
      )}
      <MediaStage key={attempt} file={file} onRetry={() => setAttempt(attempt + 1)} />
      <View style={[styles.inset, { height: bottom }]} />
    </Screen>
  );
}

/** The message may only be missing from the cache, as after a reload. */
function Missing({ message }: { message: MessageRef }) {
  const { chats } = useAccount();
  const query = useQuery({ queryKey: ["media", message], queryFn: () => chats.loadMessage(message), gcTime: 0 });
  return (
    <Screen title="Photo or video" scroll={false}>
      <Loaded query={query}>{() => <EmptyState title="This is no longer available" />}</Loaded>
    </Screen>
  );
}

/** It draws from the store, so the picture goes as soon as its message is deleted. */
export function MediaScreen() {
  const ref = useParams<"Media">();
  const message = useAccountState(({ chats }) => chats[ref.chatId]?.messages[ref.seq]);
  const file = message && fileOf(message);
  return file?.kind === "photo" || file?.kind === "video" ? <Viewer file={file} /> : <Missing message={ref} />;
}

const useStyles = themedStyles((colors) => ({
  download: { paddingStart: space.lg, paddingEnd: space.xs },
  inset: { backgroundColor: colors.black },
}));
