import { servePreview } from "./preview";

export default async function setUp(project) {
  const preview = await servePreview();
  project.provide("previewUrl", preview.url);
  return preview.close;
}
