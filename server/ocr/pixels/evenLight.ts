import { range } from "../../collections";
import { type GreyImage, resized, WHITE } from "./greyImage";

/** The paper's brightness is estimated for squares of this many pixels a side. */
const CELL = 8;
/** In cells. Whatever is dark for further than this all round is a shadow or the desk, not ink. */
const INK_REACH = 5;
/** Added to both sides of the division, so that the grain of a black area does not become ink. */
const BLACK_LIFT = 16;

/** What each grey becomes, by the brightness of the paper around it. */
const EVENED = range(0, WHITE + 1).map((paper) =>
  Uint8ClampedArray.from(
    range(0, WHITE + 1),
    (grey) => (WHITE * (grey + BLACK_LIFT)) / (paper + BLACK_LIFT),
  ),
);

/** Makes the paper white, whatever its colour and wherever it lies in shadow. */
export async function evenLight(image: GreyImage): Promise<GreyImage> {
  const { width, height, pixels: shaded } = image;
  const paper = await paperBrightness(image);
  const pixels = new Uint8Array(shaded.length);
  for (let y = 0; y < height; y++) {
    let cell = Math.floor(y / CELL) * paper.width;
    for (let at = y * width, rowEnd = at + width; at < rowEnd; cell++) {
      const evened = EVENED[paper.pixels[cell]];
      for (const end = Math.min(at + CELL, rowEnd); at < end; at++) pixels[at] = evened[shaded[at]];
    }
  }
  return { pixels, width, height };
}

async function paperBrightness(image: GreyImage): Promise<GreyImage> {
  const inkless = spread(await resized(image, 1 / CELL), INK_REACH, "brightest");
  // That also shrank the shadows. They grow back one cell further, so that no dark rim is left.
  return spread(inkless, INK_REACH + 1, "darkest");
}

type Extreme = "brightest" | "darkest";

/** Gives each pixel the brightest or darkest value in the square around it. */
function spread(image: GreyImage, reach: number, pick: Extreme): GreyImage {
  return spreadAndTranspose(spreadAndTranspose(image, reach, pick), reach, pick);
}

function spreadAndTranspose(image: GreyImage, reach: number, pick: Extreme): GreyImage {
  const { width, height } = image;
  const wantsBrightest = pick === "brightest";
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const row = image.pixels.subarray(y * width, (y + 1) * width);
    for (let x = 0; x < width; x++) {
      const end = Math.min(width - 1, x + reach);
      let value = row[end];
      for (let near = Math.max(0, x - reach); near < end; near++)
        value = wantsBrightest ? Math.max(value, row[near]) : Math.min(value, row[near]);
      pixels[x * height + y] = value;
    }
  }
  return { pixels, width: height, height: width };
}
