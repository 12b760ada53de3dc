import { posix } from "node:path";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { Refusal } from "@twinleaf/core/errors";
import { MEGABYTE } from "@twinleaf/core/limits";
import yauzl, { type Entry, type ZipFile } from "yauzl";
import { children, parseXml, type XmlElement } from "./xml";

export const MAX_UNPACKED_MEGABYTES = 500;
export const MAX_XML_MEGABYTES = 150;
const MAX_PARTS = 20_000;

export interface Relationship {
  id: string;
  /** The last word of the type's address, such as "styles" or "image". */
  type: string;
  partName: string;
}

/** Where a part's bytes lie in the file, so that it can be read again without the directory. */
export interface PartLocation {
  start: number;
  packedSize: number;
  size: number;
  isCompressed: boolean;
}

/** The zip archive that a Word file is: XML parts and pictures, tied by relationships. */
export interface Archive {
  readXml(
    partName: string | undefined,
    onBodyChild?: (element: XmlElement) => void,
  ): Promise<XmlElement | undefined>;
  /** What a part refers to. The archive's own relationships are those of "/". */
  relationshipsOf(partName: string): Promise<Relationship[]>;
  locate(partName: string): Promise<PartLocation | undefined>;
}

export function withArchive<T>(path: string, use: (archive: Archive) => Promise<T>): Promise<T> {
  return withZip(path, async (zip) => use(createArchive(zip, await listEntries(zip))));
}

export function readPartAt(path: string, location: PartLocation): Promise<Buffer> {
  const { start, packedSize, size, isCompressed } = location;
  return withZip(path, async (zip) => {
    // yauzl 3.4's own promise form of this method calls the wrong function.
    const open = promisify(zip.openReadStreamLowLevel.bind(zip));
    return buffer(await open(start, packedSize, 0, packedSize, isCompressed, size));
  });
}

async function withZip<T>(path: string, use: (zip: ZipFile) => Promise<T>): Promise<T> {
  const zip = await yauzl.openPromise(path, { autoClose: false });
  try {
    return await use(zip);
  } finally {
    zip.close();
  }
}

/** The stated sizes can be trusted: yauzl stops an entry that unpacks past its own. */
async function listEntries(zip: ZipFile): Promise<Map<string, Entry>> {
  if (zip.entryCount > MAX_PARTS) {
    throw new Refusal("too_large", `The file has more than ${MAX_PARTS} parts`);
  }
  const entries = new Map<string, Entry>();
  let unpackedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    entries.set(`/${entry.fileName.toLowerCase()}`, entry);
    unpackedBytes += entry.uncompressedSize;
  }
  if (unpackedBytes > MAX_UNPACKED_MEGABYTES * MEGABYTE) {
    throw new Refusal("too_large", `The file unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB`);
  }
  return entries;
}

function createArchive(zip: ZipFile, entries: Map<string, Entry>): Archive {
  let xmlBytes = 0;

  const readXml: Archive["readXml"] = async (partName, onBodyChild) => {
    const entry = partName && entries.get(partName.toLowerCase());
    if (!entry) return undefined;
    xmlBytes += entry.uncompressedSize;
    if (xmlBytes > MAX_XML_MEGABYTES * MEGABYTE) {
      throw new Refusal("too_large", `The text unpacks to more than ${MAX_XML_MEGABYTES} MB`);
    }
    const stream = await zip.openReadStreamPromise(entry);
    return parseXml(stream.setEncoding("utf8"), onBodyChild);
  };

  return {
    readXml,

    async relationshipsOf(partName) {
      const { dir, base } = posix.parse(partName);
      const list = await readXml(posix.join(dir, "_rels", `${base}.rels`));
      return children(list, "Relationship").map(({ attributes }) => ({
        id: attributes.Id ?? "",
        type: posix.basename(attributes.Type ?? ""),
        partName: posix.resolve(dir, attributes.Target ?? ""),
      }));
    },

    async locate(partName) {
      const entry = entries.get(partName.toLowerCase());
      if (!entry) return undefined;
      const header = await zip.readLocalFileHeaderPromise(entry, { minimal: true });
      return {
        start: header.fileDataStart,
        packedSize: entry.compressedSize,
        size: entry.uncompressedSize,
        isCompressed: entry.compressionMethod !== 0,
      };
    },
  };
}
