import sharp from "sharp";

const DESK = "#4a4038";
const DESK_MARGIN = 120;
const SKEW_DEGREES = 4;
/** In pixels: how far the lines sink towards the spine. */
const SAG = 70;
const SHADE = 0.55;

/** The page as a phone sees it in an open book: bent, half in shadow, askew on a desk, a bit soft. */
export async function asPhoneShot(page: Buffer): Promise<Buffer> {
  const { data, info } = await sharp(page).greyscale().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const bent = data.map((_, at) => {
    const [x, y] = [at % width, Math.floor(at / width)];
    const row = Math.max(0, y - Math.round(SAG * (1 - x / width) ** 3));
    return data[row * width + x] * (x / width + y / height > 0.8 ? SHADE : 1);
  });
  const margins = { top: DESK_MARGIN, bottom: DESK_MARGIN, left: DESK_MARGIN, right: DESK_MARGIN };
  return sharp(bent, { raw: { width, height, channels: 1 } })
    .rotate(SKEW_DEGREES, { background: DESK })
    .extend({ ...margins, background: DESK })
    .blur(0.8)
    .jpeg()
    .toBuffer();
}
