// Renders the app's pictures from apps/mobile/assets/icon.svg. Run it after changing that file.
import { join } from "node:path";
import sharp from "sharp";

const app = join(import.meta.dir, "../apps/mobile");
const rounded = await Bun.file(join(app, "assets/icon.svg")).text();
const glyph = rounded.replace(/<rect[^>]*>/, "");

const pictures = [
  { path: "assets/icon.png", svg: rounded.replace(/ rx="\d+"/, ""), side: 1024 },
  // Android's launcher crops to the middle two thirds.
  { path: "assets/icon-foreground.png", svg: glyph.replace("0 0 96 96", "-16 -16 128 128"), side: 1024 },
  { path: "assets/notification.png", svg: glyph.replace("0 0 96 96", "14 16 68 68"), side: 96 },
  { path: "assets/logo.png", svg: rounded, side: 384 },
];

for (const { path, svg, side } of pictures) {
  await sharp(Buffer.from(svg), { density: 800 }).resize(side).png({ palette: true }).toFile(join(app, path));
}
