import { ImageManipulator } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";

const TYPES_THE_SERVER_READS = ["image/jpeg", "image/png", "image/heic", "image/heif"];
const QUICK_UPLOAD_BYTES = 1_500_000;
/** An A4 page at 300 dots an inch, beyond which recognition gains nothing. */
const USEFUL_PIXELS = 2480 * 3508;
const JPEG_QUALITY = 0.75;

/** A camera's original can take longer to send than a request may last, so it is saved smaller. */
export async function fitForUpload(photo: ImagePickerAsset): Promise<string> {
  const { uri, width, height, mimeType = "", fileSize = Infinity } = photo;
  if (TYPES_THE_SERVER_READS.includes(mimeType) && fileSize <= QUICK_UPLOAD_BYTES) return uri;

  const scale = Math.min(1, Math.sqrt(USEFUL_PIXELS / (width * height)));
  const context = ImageManipulator.manipulate(uri).resize({ width: Math.round(width * scale) });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ compress: JPEG_QUALITY });
  // Each holds a whole bitmap, which must not wait for the garbage collector.
  image.release();
  context.release();
  return saved.uri;
}
