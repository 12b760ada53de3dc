import { posix } from "node:path";
import { Refusal } from "@twinleaf/core/errors";
import { MEGABYTE } from "@twinleaf/core/limits";
import { BlobReader, type FileEntry, ZipReader } from "@zip.js/zip.js";
import { children, createXmlParser, type XmlElement } from "./xml";

export const MAX_UNPACKED_MEGABYTES = 500;
export const MAX_XML_MEGABYTES = 150;
const MAX_PARTS = 20_000;

export interface Relationship {
  id: string;
  /** The last word of the type's address, such as "styles" or "image". */
  type: string;
  partName: string;
}

/** The zip archive that a Word file is: XML parts and pictures, tied by relationships. */
export interface Archive {
  readXml(
    partName: string | undefined,
    onBodyChild?: (element: XmlElement) => void,
  ): Promise<XmlElement | undefined>;
  readBytes(partName: string): Promise<Buffer | undefined>;
  /** What a part refers to. The archive's own relationships are those of "/". */
  relationshipsOf(partName: string): Promise<Relationship[]>;
}

export async function openArchive(file: Blob): Promise<Archive> {
  const entries = await listEntries(file);
  let xmlBytes = 0;

  const readXml: Archive["readXml"] = async (partName, onBodyChild) => {
    const entry = partName && entries.get(partName.toLowerCase());
    if (!entry) return undefined;
    xmlBytes += entry.uncompressedSize;
    if (xmlBytes > MAX_XML_MEGABYTES * MEGABYTE) {
      throw new Refusal("too_large", `The text unpacks to more than ${MAX_XML_MEGABYTES} MB.`);
    }
    const parser = createXmlParser(onBodyChild);
    await entry.getData(new WritableStream({ write: parser.write }));
    return parser.root();
  };

  return {
    readXml,

    async readBytes(partName) {
      const entry = entries.get(partName.toLowerCase());
      return entry && Buffer.from(await entry.arrayBuffer());
    },

    async relationshipsOf(partName) {
      const { dir, base } = posix.parse(partName);
      const list = await readXml(posix.join(dir, "_rels", `${base}.rels`));
      return children(list, "Relationship").map(({ attributes }) => ({
        id: attributes.Id ?? "",
        type: posix.basename(attributes.Type ?? ""),
        partName: posix.resolve(dir, attributes.Target ?? ""),
      }));
    },
  };
}

/** The stated sizes can be trusted: zip.js stops an entry that unpacks past its own. */
async function listEntries(file: Blob): Promise<Map<string, FileEntry>> {
  const zip = new ZipReader(new BlobReader(file), { checkCrc32: true, useWebWorkers: false });
  const entries = new Map<string, FileEntry>();
  let unpackedBytes = 0;
  let parts = 0;
  for await (const entry of zip.getEntriesGenerator()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_MEGABYTES * MEGABYTE || ++parts > MAX_PARTS) {
      const limit = `${MAX_UNPACKED_MEGABYTES} MB or ${MAX_PARTS} parts`;
      throw new Refusal("too_large", `The file unpacks to more than ${limit}.`);
    }
    if (!entry.directory) entries.set(`/${entry.filename.toLowerCase()}`, entry);
  }
  return entries;
}
