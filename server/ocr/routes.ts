import { type OcrReply, ocrRequestSchema } from "@twinleaf/core/api";
import { MAX_BODY_BYTES } from "@twinleaf/core/limits";
import { OCR_UNITS } from "@twinleaf/core/units";
import type { App, Services } from "../services";
import { attemptOf, deadlineOf } from "../usage/attempts";
import { chargeFor } from "../usage/charging";

export function addOcrRoutes(app: App, services: Services): void {
  const options = { schema: { body: ocrRequestSchema }, bodyLimit: MAX_BODY_BYTES };
  app.post("/ocr", options, async (request, reply): Promise<OcrReply> => {
    const { image, sourceLang = null, isAhead = false } = request.body;
    const attempt = attemptOf(request, "ocr", OCR_UNITS);
    return chargeFor(services, attempt, deadlineOf(reply, services.settings), async (signal) => {
      const job = { image: Buffer.from(image, "base64"), sourceLang, isAhead, signal };
      const page = await services.ocrEngine.recognize(job);
      return { result: page, isFree: page.blocks.length === 0 };
    });
  });
}
