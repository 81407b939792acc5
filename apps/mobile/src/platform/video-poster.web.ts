import { PHOTO_SIDE } from "@messenger/contract";
import type { ImagePickerAsset } from "expo-image-picker";
import type { VideoPoster } from "./video-poster";

export async function makeVideoPoster({ uri }: ImagePickerAsset): Promise<VideoPoster> {
  const video = Object.assign(document.createElement("video"), { muted: true, playsInline: true, src: uri });
  try {
    // Seeking makes the browser decode a frame, which loading alone need not.
    await new Promise((resolve, reject) => {
      video.onloadedmetadata = () => (video.currentTime = 0.001);
      video.onseeked = resolve;
      video.onerror = reject;
    });
    if (video.videoWidth === 0) throw new Error("The video has no picture.");
    const scale = Math.min(1, PHOTO_SIDE.thumbnail / Math.max(video.videoWidth, video.videoHeight));
    const width = Math.round(video.videoWidth * scale);
    const height = Math.round(video.videoHeight * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext("2d")?.drawImage(video, 0, 0, width, height);
    const poster = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.7 });
    const durationSec = Number.isFinite(video.duration) ? Math.round(video.duration) : 0;
    return { uri: URL.createObjectURL(poster), width, height, durationSec };
  } finally {
    video.removeAttribute("src");
    video.load();
  }
}
