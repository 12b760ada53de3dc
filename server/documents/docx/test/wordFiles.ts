import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { strToU8, zipSync } from "fflate";
import { onTestFinished } from "vitest";
import { parseDocx } from "../parseDocx";

/** By relationship type, which is also the id: a part's inner XML, or a file's name and bytes. */
export type Parts = Record<string, string | [name: string, bytes: Uint8Array]>;

const TYPES = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

function relationships(targets: string[][]): Uint8Array {
  const list = targets.map(
    ([type, target]) => `<Relationship Id="${type}" Type="${TYPES}/${type}" Target="${target}"/>`,
  );
  return strToU8(`<Relationships>${list.join("")}</Relationships>`);
}

export function entriesOf(body: string, parts: Parts = {}): Record<string, Uint8Array> {
  const files = Object.entries(parts).map(([type, content]) =>
    typeof content === "string"
      ? { type, name: `${type}.xml`, bytes: strToU8(`<w:${type}>${content}</w:${type}>`) }
      : { type, name: content[0], bytes: content[1] },
  );
  return {
    "_rels/.rels": relationships([["officeDocument", "word/document.xml"]]),
    "word/document.xml": strToU8(`<w:document><w:body>${body}</w:body></w:document>`),
    "word/_rels/document.xml.rels": relationships(files.map(({ type, name }) => [type, name])),
    ...Object.fromEntries(files.map(({ name, bytes }) => [`word/${name}`, bytes])),
  };
}

export function docx(body: string, parts?: Parts): Uint8Array {
  return zipSync(entriesOf(body, parts));
}

/** The path of a file that lasts until the test ends. */
export async function saved(file: Uint8Array): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), "twinleaf-docx-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, "file"), file);
  return join(folder, "file");
}

export async function pagesIn(file: Uint8Array) {
  return (await parseDocx(await saved(file))).pages.map((page) => page.blocks);
}

export async function blocksIn(file: Uint8Array) {
  return (await pagesIn(file)).flat();
}

export function blocksOf(body: string, parts?: Parts) {
  return blocksIn(docx(body, parts));
}

export async function textsOf(body: string, parts?: Parts) {
  return (await blocksOf(body, parts)).map((block) => block.sourceText);
}

export async function textsByPage(body: string, parts?: Parts) {
  return (await pagesIn(docx(body, parts))).map((page) => page.map((block) => block.sourceText));
}
