import { drawLandscape } from "@campfern/common/landscape/drawLandscape";
import { createCanvas, loadImage } from "@napi-rs/canvas";

import { FACES } from "../../tiles/style.js";

const [WIDTH, HEIGHT] = [960, 720];

function paint(draw) {
  const canvas = createCanvas(WIDTH, HEIGHT);
  draw(canvas.getContext("2d"));
  return canvas.encode("jpeg", 92);
}

const attributes = (shape) =>
  Object.entries(shape)
    .map(([name, value]) => `${name}="${value}"`)
    .join(" ");

/** A JPEG of the landscape that the app draws for a campsite, in a scene of the `dice`'s choosing. */
export async function paintView(dice, { lat, tents, caravans, motorhomes }) {
  const pitch = { tents: tents || !(caravans || motorhomes), caravans, motorhomes };
  const { frame, sky, shapes } = drawLandscape({ id: dice.roll(), lat, ...pitch }, {});
  const height = frame.height * dice.between(0.8, 1);
  const width = (height * WIDTH) / HEIGHT;
  const view = [dice.between(-30, 30) - width / 2, frame.height - height, width, height];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="${view.join(" ")}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${sky[0]}"/><stop offset="0.6" stop-color="${sky[1]}"/>
    </linearGradient>
    <rect ${attributes(frame)} fill="url(#sky)"/>
    ${shapes.map((shape) => `<path ${attributes(shape)}/>`).join("")}
  </svg>`;
  const image = await loadImage(Buffer.from(svg));
  return paint((pen) => pen.drawImage(image, 0, 0));
}

/** A JPEG of a sheet of paper on a table, such as a licence or a flyer. */
export const paintPaper = (heading, lines, colour = "#fbf8ef") =>
  paint((pen) => {
    pen.fillStyle = "#8a6a4a";
    pen.fillRect(0, 0, WIDTH, HEIGHT);
    pen.translate(WIDTH / 2, HEIGHT / 2);
    pen.rotate(-0.03);
    pen.fillStyle = colour;
    pen.fillRect(-400, -290, 800, 580);
    pen.strokeRect(-376, -266, 752, 532);
    Object.assign(pen, { fillStyle: "#1b2e25", textAlign: "center", font: `bold 52px ${FACES}` });
    pen.fillText(heading, 0, -150, 700);
    pen.font = `32px ${FACES}`;
    lines.forEach((line, index) => pen.fillText(line, 0, -50 + index * 60, 700));
    pen.font = `20px ${FACES}`;
    pen.fillText("Made up for the Campfern demo", 0, 225);
  });
