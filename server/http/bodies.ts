// A body's size in bytes says little about the work of reading it. These bound that work.
import { Refusal } from "@twinleaf/core/errors";
import type { FastifyInstance } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";

/** Room to export 1,000 pages of dense tables. A body of empty objects could hold 14 million. */
const MAX_BRACKETS = 1_000_000;
const MAX_ITEMS_DESCRIBED = 1000;

function hasTooManyBrackets(json: string): boolean {
  let count = 0;
  for (const bracket of "{[") {
    for (let at = json.indexOf(bracket); at >= 0; at = json.indexOf(bracket, at + 1)) {
      count += 1;
      if (count > MAX_BRACKETS) return true;
    }
  }
  return false;
}

function refusalOf(json: string): Refusal | null {
  if (!/^\s*\{/.test(json))
    return new Refusal("invalid_request", "The body must be a JSON object.");
  if (hasTooManyBrackets(json)) return new Refusal("too_large", "The body has too many parts.");
  return null;
}

export function addJsonParser(app: FastifyInstance): void {
  // Phones' HTTP clients give a type even to an empty body, which no parser would accept.
  app.addHook("onRequest", async ({ headers }) => {
    const hasBody = Number(headers["content-length"]) > 0 || "transfer-encoding" in headers;
    if (!hasBody) delete headers["content-type"];
  });

  app.removeAllContentTypeParsers();
  const parse = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, json, done) => {
      const refusal = refusalOf(json);
      if (refusal) done(refusal);
      else parse(request, json, done);
    },
  );
}

function hasLongList(data: object | null): boolean {
  return Object.values(data ?? {}).some(
    (field) => Array.isArray(field) && field.length > MAX_ITEMS_DESCRIBED,
  );
}

/** Describing every fault in a long list takes seconds, so such a body just gets a verdict. */
export function addValidator(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>((route) => {
    const validate = validatorCompiler(route);
    return (data) =>
      hasLongList(data) && !z.validate(route.schema, data)
        ? { error: new Error("The body does not have the form that this route takes.") }
        : validate(data);
  });
}
