import { Refusal } from "@twinleaf/core/errors";
import { MAX_PAGE_IMAGE_WIDTH, MAX_PAGES_A_BATCH } from "@twinleaf/core/limits";
import { z } from "zod";
import { accountOf } from "../accounts/signIn";
import { whenCallerLeaves } from "../http/whenCallerLeaves";
import type { App, Services } from "../services";
import { openDocument, removeDocument } from "./storage";
import { receiveUpload } from "./upload";

const DEFAULT_IMAGE_WIDTH = 1200;

const wholeNumber = z.coerce.number().int().min(0);
const params = z.object({ id: z.string() });

const pagesSchema = {
  params,
  querystring: z.object({
    from: wholeNumber.default(0),
    count: wholeNumber.min(1).max(MAX_PAGES_A_BATCH).default(MAX_PAGES_A_BATCH),
  }),
};
const imageSchema = {
  params: params.extend({ index: wholeNumber }),
  querystring: z.object({
    width: wholeNumber.min(1).max(MAX_PAGE_IMAGE_WIDTH).default(DEFAULT_IMAGE_WIDTH),
  }),
};
const pictureSchema = { params: params.extend({ ref: z.string() }) };

export function addDocumentRoutes(app: App, services: Services): void {
  app.register(async (scope) => addUploadRoute(scope, services));

  app.get("/documents/:id/pages", { schema: pagesSchema }, async (request) => {
    const { from, count } = request.query;
    const { id } = request.params;
    const { reader, path, pageCount } = await openDocument(services, accountOf(request).id, id);
    return { pages: from < pageCount ? await reader.readPages(path, from, count) : [] };
  });

  app.get("/documents/:id/pages/:index/image", { schema: imageSchema }, async (request, reply) => {
    const { id, index } = request.params;
    const { reader, path, pageCount } = await openDocument(services, accountOf(request).id, id);
    if (index >= pageCount) throw new Refusal("not_found", "The document has no such page.");
    const image = await reader.renderPage(path, index, request.query.width);
    reply.type("image/jpeg");
    return image;
  });

  app.get("/documents/:id/pictures/:ref", { schema: pictureSchema }, async (request, reply) => {
    const { id, ref } = request.params;
    const { reader, path } = await openDocument(services, accountOf(request).id, id);
    const picture = await reader.renderPicture(path, ref);
    reply.type("image/jpeg");
    return picture;
  });

  app.delete("/documents/:id", { schema: { params } }, async (request, reply) => {
    await removeDocument(services, accountOf(request).id, request.params.id);
    reply.code(204);
  });
}

/** In a scope of its own, since this route reads its body itself, whatever type that claims. */
function addUploadRoute(scope: App, services: Services): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser("*", (_request, _content, done) => done(null));

  scope.post("/documents", async (request, reply) => {
    const length = request.headers["content-length"];
    return receiveUpload(services, {
      accountId: accountOf(request).id,
      content: request.raw,
      statedBytes: length === undefined ? undefined : Number(length),
      signal: whenCallerLeaves(reply),
    });
  });
}
