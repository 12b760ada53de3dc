import { type GreyImage, resized, WHITE } from "./greyImage";

/** The paper's brightness is estimated for squares of this many pixels a side. */
const CELL = 8;
/** In cells. Whatever is dark for further than this all round is a shadow or the desk, not ink. */
const INK_REACH = 5;
/** Added to both sides of the division, so that the grain of a black area does not become ink. */
const BLACK_LIFT = 16;

/** Makes the paper white, whatever its colour and wherever it lies in shadow. */
export async function evenLight(image: GreyImage): Promise<GreyImage> {
  const { width, height, pixels: shaded } = image;
  const paper = await paperBrightness(image);
  const gains = Float32Array.from(paper.pixels).map(
    (brightness) => WHITE / (brightness + BLACK_LIFT),
  );
  const pixels = new Uint8Array(shaded.length);
  for (let y = 0; y < height; y++) {
    const firstCell = Math.floor(y / CELL) * paper.width;
    for (let x = 0, at = y * width; x < width; x++, at++) {
      const gain = gains[firstCell + Math.floor(x / CELL)];
      pixels[at] = Math.min(WHITE, Math.floor((shaded[at] + BLACK_LIFT) * gain));
    }
  }
  return { pixels, width, height };
}

async function paperBrightness(image: GreyImage): Promise<GreyImage> {
  const inkless = spread(await resized(image, 1 / CELL), INK_REACH, Math.max);
  // That also shrank the shadows. They grow back one cell further, so that no dark rim is left.
  return spread(inkless, INK_REACH + 1, Math.min);
}

/** Gives each pixel the brightest or darkest value in the square around it. */
function spread(image: GreyImage, reach: number, pick: typeof Math.max): GreyImage {
  return spreadAndTranspose(spreadAndTranspose(image, reach, pick), reach, pick);
}

function spreadAndTranspose(image: GreyImage, reach: number, pick: typeof Math.max): GreyImage {
  const { width, height } = image;
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const row = image.pixels.subarray(y * width, (y + 1) * width);
    for (let x = 0; x < width; x++) {
      const end = Math.min(width - 1, x + reach);
      let value = row[end];
      for (let near = Math.max(0, x - reach); near < end; near++) value = pick(value, row[near]);
      pixels[x * height + y] = value;
    }
  }
  return { pixels, width: height, height: width };
}
