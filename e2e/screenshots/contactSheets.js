import path from "node:path";
import sharp from "sharp";
import { glob } from "tinyglobby";

const SHEET_WIDTH = 1700;
const ROWS = 2;
const CAPTION_HEIGHT = 30;
const background = "#c8c8c8";

function captioned(file, width) {
  const text = { text: path.parse(file).name, font: "sans 15", width: width - 8, rgba: true };
  return sharp(file)
    .resize({ width })
    .extend({ top: CAPTION_HEIGHT, background })
    .composite([{ input: { text }, top: 8, left: 4 }])
    .toBuffer();
}

/** Lays the pictures in `folder` side by side, and resolves to the sheets' files. */
export async function makeContactSheets(folder, viewport) {
  const width = Math.min(viewport.width, SHEET_WIDTH / 2);
  const across = Math.floor(SHEET_WIDTH / width);
  const files = (await glob("*.png", { cwd: folder, absolute: true })).sort();
  const sheets = [];
  while (files.length > 0) {
    const batch = files.splice(0, across * ROWS);
    const pictures = await Promise.all(batch.map((file) => captioned(file, width)));
    const join = { across: Math.min(across, pictures.length), shim: 16, background };
    const sheet = pictures.length > 1 ? sharp(pictures, { join }) : sharp(pictures[0]);
    const file = path.join(folder, `_sheet-${sheets.length + 1}.png`);
    await sheet.toFile(file);
    sheets.push(file);
  }
  return sheets;
}
