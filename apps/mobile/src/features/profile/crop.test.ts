import fc from "fast-check";
import { cropRectangle, moveCrop, wholeCrop } from "./crop";

test("no dragging or zooming takes the crop off the photo, which a phone would refuse to cut", () => {
  const length = fc.integer({ min: 1, max: 2048 });
  const share = fc.double({ min: -2, max: 2, noNaN: true });
  const move = fc.record({ dx: share, dy: share, scale: fc.double({ min: 0.1, max: 9, noNaN: true }) });
  fc.assert(
    fc.property(fc.record({ width: length, height: length }), fc.array(move), (photo, moves) => {
      const crop = moves.reduce((current, by) => moveCrop(photo, current, by), wholeCrop(photo));
      const { originX, originY, width, height } = cropRectangle(photo, crop);
      expect(Math.min(originX, originY, width - 1)).toBeGreaterThanOrEqual(0);
      expect(originX + width).toBeLessThanOrEqual(photo.width);
      expect(originY + height).toBeLessThanOrEqual(photo.height);
    }),
  );
});
