import { paragraphs } from "../../../server/test/client";
import { startTestServer } from "../../../server/test/testServer";
import { textPdf } from "../../samples/pdfSamples";
import { listenWithStandIn } from "../standInListener";
import { createStandInServer } from "../standInServer";

export const PAGE_TEXTS = [
  "The river rose in the night and covered the lower fields.",
  "By morning the farmers had moved their cattle to the hill.",
  "Nobody in the village could remember a wetter spring.",
];
export const samplePdf = await textPdf(PAGE_TEXTS.map((text) => [text]));

function startStandIn() {
  const standIn = createStandInServer();
  const pages = PAGE_TEXTS.map((text, index) => ({
    index,
    isScanned: false,
    blocks: paragraphs(text),
  }));
  standIn.state.nextDocument = { type: "pdf", sourceLang: "en", pages };
  standIn.state.nextRecognizedPage = { blocks: pages[0].blocks, sourceLang: "en" };
  return listenWithStandIn(standIn);
}

export const BOTH_SERVERS = [
  { name: "real", start: () => startTestServer() },
  { name: "stand-in", start: startStandIn },
];
