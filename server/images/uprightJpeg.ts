import { refuseAsDamaged } from "./imageRefusals";
import { openImage } from "./openImage";

export async function toUprightJpeg(image: Buffer, maxSide: number): Promise<Buffer> {
  const opened = await openImage(image, maxSide);
  return opened.jpeg().toBuffer().catch(refuseAsDamaged);
}
