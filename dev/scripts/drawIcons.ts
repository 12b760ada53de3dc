// Draws the app's icons and splash images into mobile/assets: `npx tsx dev/scripts/drawIcons.ts`.
import sharp from "sharp";
import { DAY_PALETTE, NIGHT_PALETTE } from "../../mobile/theme/tokens/colors";

// One leaf, which is also the right-hand page of an open book. Its veins are lines of text.
const LEAF =
  "M 16 400 C 16 330 10 120 22 0 C 42 -210 200 -370 440 -400 C 490 -150 470 60 350 190 C 260 286 110 290 16 400 Z";
const VEINS = "M 110 -70 Q 200 -170 340 -205 M 104 50 Q 205 -50 350 -78 M 104 170 Q 190 85 300 55";

interface Drawing {
  color: string;
  /** The share of the image that the leaves span. */
  scale: number;
  background?: string;
}

function svgOf({ color, scale, background = "none" }: Drawing): string {
  const leaf = `<path d="${LEAF}" fill="${color}" mask="url(#veins)"/>`;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">
      <mask id="veins">
        <path d="${LEAF}" fill="white"/>
        <path d="${VEINS}" fill="none" stroke="black" stroke-width="30" stroke-linecap="round"/>
      </mask>
      <rect x="-512" y="-512" width="1024" height="1024" fill="${background}"/>
      <g transform="scale(${scale})">${leaf}<g transform="scale(-1 1)" opacity="0.6">${leaf}</g></g>
    </svg>`;
}

const DRAWINGS: Record<string, Drawing> = {
  icon: { color: DAY_PALETTE.accent, scale: 0.74, background: DAY_PALETTE.surface },
  "icon-dark": { color: NIGHT_PALETTE.accent, scale: 0.74 },
  "icon-tinted": { color: "white", scale: 0.74, background: "black" },
  "icon-adaptive": { color: DAY_PALETTE.accent, scale: 0.5 },
  leaves: { color: DAY_PALETTE.accent, scale: 1 },
  "leaves-dark": { color: NIGHT_PALETTE.accent, scale: 1 },
};

for (const [name, drawing] of Object.entries(DRAWINGS)) {
  await sharp(Buffer.from(svgOf(drawing))).toFile(`mobile/assets/${name}.png`);
}
