export interface Size {
  width: number;
  height: number;
}

/** A square of a photo: its centre in the photo's pixels, and how many times smaller it is than the largest one. */
export interface Crop {
  x: number;
  y: number;
  zoom: number;
}

export const MAX_ZOOM = 5;

const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));
const sideOf = ({ width, height }: Size, zoom: number) => Math.max(1, Math.floor(Math.min(width, height) / zoom));

export const wholeCrop = ({ width, height }: Size): Crop => ({ x: width / 2, y: height / 2, zoom: 1 });

/** Zooms by a factor and drags the photo by shares of the frame, without letting the frame off the photo. */
export function moveCrop(photo: Size, crop: Crop, { dx = 0, dy = 0, scale = 1 }): Crop {
  const zoom = clamp(crop.zoom * scale, 1, MAX_ZOOM);
  const side = sideOf(photo, zoom);
  const within = (centre: number, length: number) => clamp(centre, side / 2, length - side / 2);
  return { x: within(crop.x - dx * side, photo.width), y: within(crop.y - dy * side, photo.height), zoom };
}

export function cropRectangle(photo: Size, { x, y, zoom }: Crop) {
  const side = sideOf(photo, zoom);
  return { originX: Math.floor(x - side / 2), originY: Math.floor(y - side / 2), width: side, height: side };
}
