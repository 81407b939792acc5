import { Image } from "expo-image";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useRef } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { radius, space, themedStyles } from "../../theme";
import { IconButton } from "../../ui";
import { cropRectangle, MAX_ZOOM, moveCrop, type Crop } from "./crop";
import type { Photo } from "./photo-files";

interface CropFrameProps {
  photo: Photo;
  crop: Crop;
  onChange: (change: (crop: Crop) => Crop) => void;
}

const FRAME = 232;
const ZOOM_STEP = 1.25;

/** Where the fingers are, and how far apart. */
function gripOf({ nativeEvent }: GestureResponderEvent) {
  const [one = nativeEvent, other = one] = nativeEvent.touches;
  return {
    fingers: nativeEvent.touches.length,
    x: (one.pageX + other.pageX) / 2,
    y: (one.pageY + other.pageY) / 2,
    spread: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY) || 1,
  };
}

export function CropFrame({ photo, crop, onChange }: CropFrameProps) {
  const styles = useStyles();
  const grip = useRef<ReturnType<typeof gripOf>>(null);
  const move = (by: Parameters<typeof moveCrop>[2]) => onChange((current) => moveCrop(photo, current, by));

  function follow(event: GestureResponderEvent) {
    const [before, now] = [grip.current, gripOf(event)];
    grip.current = now;
    if (before?.fingers !== now.fingers) return;
    move({ dx: (now.x - before.x) / FRAME, dy: (now.y - before.y) / FRAME, scale: now.spread / before.spread });
  }

  const { originX, originY, width } = cropRectangle(photo, crop);
  const scale = FRAME / width;
  const placement = {
    left: -originX * scale,
    top: -originY * scale,
    width: photo.width * scale,
    height: photo.height * scale,
  };

  return (
    <View style={styles.cropper}>
      <View
        accessible
        role="img"
        aria-label="The part of the photo that is kept"
        style={styles.frame}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          grip.current = gripOf(event);
          // On Android this keeps the dialog from scrolling instead.
          return true;
        }}
        onResponderMove={follow}
      >
        <View aria-hidden style={[styles.photo, placement]}>
          <Image source={photo.uri} cachePolicy="none" allowDownscaling={false} style={styles.fill} />
        </View>
      </View>
      <View style={styles.zoom}>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          disabled={crop.zoom <= 1}
          onPress={() => move({ scale: 1 / ZOOM_STEP })}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          disabled={crop.zoom >= MAX_ZOOM}
          onPress={() => move({ scale: ZOOM_STEP })}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cropper: { alignItems: "center", gap: space.xs },
  frame: {
    width: FRAME,
    height: FRAME,
    overflow: "hidden",
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  photo: { position: "absolute", pointerEvents: "none" },
  fill: { flex: 1 },
  zoom: { flexDirection: "row", gap: space.xl },
}));
