import { cropRectangle, moveCrop, wholeCrop } from "./crop";

const SHARES = [-3, -0.37, 0, 0.37, 3];
const MOVES = [1.25, 9, 0.7, 0.01].flatMap((scale) => SHARES.flatMap((dx) => SHARES.map((dy) => ({ dx, dy, scale }))));

test.each([
  { width: 2048, height: 1365 },
  { width: 333, height: 2047 },
  { width: 1, height: 3 },
])("no drag or zoom takes the crop off a $width × $height photo, which a phone would refuse to cut", (photo) => {
  let crop = wholeCrop(photo);
  for (const move of MOVES) {
    crop = moveCrop(photo, crop, move);
    const { originX, originY, width, height } = cropRectangle(photo, crop);
    expect(Math.min(originX, originY, width - 1)).toBeGreaterThanOrEqual(0);
    expect(originX + width).toBeLessThanOrEqual(photo.width);
    expect(originY + height).toBeLessThanOrEqual(photo.height);
  }
});
