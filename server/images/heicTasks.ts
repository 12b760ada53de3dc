import decode from "heic-decode";
import { checkPixelCount, refuseAsDamaged } from "./imageRefusals";

interface RgbaImage {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

export async function decodeHeic(buffer: Uint8Array): Promise<RgbaImage> {
  // `all` reads the headers alone, so the size is checked before any pixel is decoded.
  const images = await decode.all({ buffer }).catch(refuseAsDamaged);
  try {
    checkPixelCount(images[0]);
    return await images[0].decode().catch(refuseAsDamaged);
  } finally {
    images.dispose();
  }
}
