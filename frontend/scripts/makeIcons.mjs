// Makes every picture of the mark from assets/mark.svg: `npm run icons -w frontend`.
import { fileURLToPath } from "node:url";

import sharp from "sharp";

const FERN = "#1d4a38";
const CLEAR = "#00000000";

const asset = (name) => fileURLToPath(new URL(`../assets/${name}`, import.meta.url));

/** A square of `size` pixels, whose middle `share` the mark fills. */
async function markOnSquare({ size, share = 1, ground = CLEAR }) {
  const side = Math.round(size * share);
  const mark = await sharp(asset("mark.svg")).resize(side).toBuffer();
  const margin = (size - side) / 2;
  // A triangle's weight is low, so it looks centred when it sits a little high.
  const top = Math.max(0, Math.round(margin - side * 0.06));
  const square = sharp({ create: { width: size, height: size, channels: 4, background: ground } });
  return sharp(
    await square
      .composite([{ input: mark, top, left: Math.round(margin) }])
      .png()
      .toBuffer(),
  );
}

// Android may crop an adaptive icon to a circle that is 61% of its width.
const ADAPTIVE = { size: 1024, share: 0.5 };

const pictures = {
  // The App Store refuses an icon with an alpha channel.
  icon: (await markOnSquare({ size: 1024, share: 0.72, ground: FERN })).removeAlpha(),
  "adaptive-icon": await markOnSquare(ADAPTIVE),
  "monochrome-icon": (await markOnSquare(ADAPTIVE)).linear(0, 255),
  "notification-icon": (await markOnSquare({ size: 96, share: 0.9 })).linear(0, 255),
  splash: await markOnSquare({ size: 1024, share: 0.8 }),
  favicon: await markOnSquare({ size: 96, share: 0.86, ground: FERN }),
  mark: await markOnSquare({ size: 320, share: 0.72 }),
};

for (const [name, picture] of Object.entries(pictures)) {
  await picture.png({ compressionLevel: 9 }).toFile(asset(`${name}.png`));
}
