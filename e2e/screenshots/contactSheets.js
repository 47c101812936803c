import path from "node:path";
import sharp from "sharp";
import { glob } from "tinyglobby";

const SHEET_WIDTH = 1650;
// As much of the app side by side as can still be read on a sheet that is shown 1,100 px wide.
const POINTS_ACROSS = 2000;
const CAPTION_HEIGHT = 26;
const GAP = 8;
const background = "#c8c8c8";

function captioned(file, width) {
  const text = { text: path.parse(file).name, font: "sans 16", width: width - 8, rgba: true };
  return sharp(file)
    .resize({ width })
    .extend({ top: CAPTION_HEIGHT, background })
    .composite([{ input: { text: { ...text, wrap: "char" } }, top: 6, left: 4 }])
    .toBuffer();
}

/** Lays the pictures in `folder` out on roughly square sheets, and resolves to the sheets' files. */
export async function makeContactSheets(folder, viewport) {
  const across = Math.max(2, Math.floor(POINTS_ACROSS / viewport.width));
  const rows = Math.round((across * viewport.width) / viewport.height);
  const width = Math.floor(SHEET_WIDTH / across) - GAP;
  const files = (await glob("*.png", { cwd: folder, absolute: true })).sort();
  const sheets = [];
  while (files.length > 0) {
    const batch = files.splice(0, across * rows);
    const pictures = await Promise.all(batch.map((file) => captioned(file, width)));
    const join = { across: Math.min(across, pictures.length), shim: GAP, background };
    const sheet = pictures.length > 1 ? sharp(pictures, { join }) : sharp(pictures[0]);
    const file = path.join(folder, `_sheet-${sheets.length + 1}.png`);
    await sheet.toFile(file);
    sheets.push(file);
  }
  return sheets;
}
