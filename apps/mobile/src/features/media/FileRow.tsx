import { formatBytes } from "@messenger/contract";
import FileIcon from "lucide-react-native/icons/file";
import { View } from "react-native";
import { radius, size, space, themedStyles } from "../../theme";
import { Icon, IconButton, Text } from "../../ui";
import { isSent, type MediaFile } from "./media-file";
import { TransferBar } from "./TransferBar";
import { useFileExport } from "./useFileExport";

/** A file's name and size, with a `note` in place of the size if there is one. */
export function FileRow({ file, note }: { file: MediaFile; note?: string }) {
  const styles = useStyles();
  const { actions, download } = useFileExport(file);
  return (
    <>
      <View style={styles.row}>
        <Icon icon={FileIcon} size={24} color="accent" />
        <View style={styles.texts}>
          <Text variant="note" weight="500" numberOfLines={2} ellipsizeMode="middle">
            {file.name}
          </Text>
          <Text variant="caption" color="muted">
            {note ?? formatBytes(file.sizeBytes)}
          </Text>
        </View>
        {isSent(file) &&
          actions.map(({ label, ...action }) => (
            <IconButton key={label} {...action} iconSize={20} label={`${label} ${file.name}`} />
          ))}
      </View>
      {download && <TransferBar direction="download" {...download} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.target + space.sm,
    flexDirection: "row",
    alignItems: "center",
    paddingStart: space.md,
    paddingEnd: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.raised,
  },
  texts: { flex: 1, padding: space.sm },
}));
