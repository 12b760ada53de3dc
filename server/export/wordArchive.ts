import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from "@zip.js/zip.js";
import { type Xml, xml } from "./xml";

const SCHEMAS = "http://schemas.openxmlformats.org";
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MEDIA_TYPE = "application/vnd.openxmlformats";

const ROOT_OF_PART = {
  document: "w:document",
  styles: "w:styles",
  numbering: "w:numbering",
  footnotes: "w:footnotes",
  settings: "w:settings",
  footer: "w:ftr",
};
type PartName = keyof typeof ROOT_OF_PART;
const PART_NAMES = Object.keys(ROOT_OF_PART) as PartName[];

/** The document refers to a part by its name, and to a JPEG by its key. */
export interface WordContents {
  title: string;
  /** What goes inside each part's root element. */
  parts: Record<PartName, Xml>;
  jpegs: Map<string, Uint8Array>;
}

export async function packWordFile({ title, parts, jpegs }: WordContents): Promise<Uint8Array> {
  const zip = new ZipWriter(new Uint8ArrayWriter(), {
    useWebWorkers: false,
    dataDescriptor: false,
  });
  async function add(path: string, content: Xml): Promise<void> {
    const declaration = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
    await zip.add(path, new Uint8ArrayReader(Buffer.from(declaration + content.markup)));
  }

  await add("[Content_Types].xml", contentTypes());
  await add("_rels/.rels", archiveRelationships());
  await add("docProps/core.xml", coreProperties(title));
  await add("word/_rels/document.xml.rels", documentRelationships([...jpegs.keys()]));
  for (const name of PART_NAMES) await add(`word/${name}.xml`, inRoot(name, parts[name]));
  for (const [id, jpeg] of jpegs) {
    await zip.add(`word/media/${id}.jpg`, new Uint8ArrayReader(jpeg), { level: 0 });
  }
  return zip.close();
}

function inRoot(name: PartName, content: Xml): Xml {
  return xml`
    <${ROOT_OF_PART[name]} xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"
      xmlns:r="${RELATIONSHIPS}"
      xmlns:wp="${SCHEMAS}/drawingml/2006/wordprocessingDrawing"
      xmlns:a="${SCHEMAS}/drawingml/2006/main"
      xmlns:pic="${SCHEMAS}/drawingml/2006/picture">
      ${content}
    </${ROOT_OF_PART[name]}>`;
}

function contentTypes(): Xml {
  const parts = PART_NAMES.map((name) => {
    const kind = name === "document" ? "document.main" : name;
    const type = `${MEDIA_TYPE}-officedocument.wordprocessingml.${kind}+xml`;
    return xml`<Override PartName="/word/${name}.xml" ContentType="${type}"/>`;
  });
  return xml`
    <Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="${MEDIA_TYPE}-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      <Default Extension="jpg" ContentType="image/jpeg"/>
      ${parts}
      <Override PartName="/docProps/core.xml"
        ContentType="${MEDIA_TYPE}-package.core-properties+xml"/>
    </Types>`;
}

function archiveRelationships(): Xml {
  return relationships([
    ["document", `${RELATIONSHIPS}/officeDocument`, "word/document.xml"],
    ["core", `${SCHEMAS}/package/2006/relationships/metadata/core-properties`, "docProps/core.xml"],
  ]);
}

function documentRelationships(jpegIds: string[]): Xml {
  const linkedParts = PART_NAMES.filter((name) => name !== "document");
  return relationships([
    ...linkedParts.map((name) => [name, `${RELATIONSHIPS}/${name}`, `${name}.xml`]),
    ...jpegIds.map((id) => [id, `${RELATIONSHIPS}/image`, `media/${id}.jpg`]),
  ]);
}

function relationships(links: string[][]): Xml {
  const list = links.map(
    ([id, type, target]) => xml`<Relationship Id="${id}" Type="${type}" Target="${target}"/>`,
  );
  return xml`<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${list}</Relationships>`;
}

function coreProperties(title: string): Xml {
  return xml`
    <cp:coreProperties xmlns:cp="${SCHEMAS}/package/2006/metadata/core-properties"
      xmlns:dc="http://purl.org/dc/elements/1.1/">
      <dc:title>${title}</dc:title>
    </cp:coreProperties>`;
}
