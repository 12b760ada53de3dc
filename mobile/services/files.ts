import { Directory, File, Paths } from "expo-file-system";

export interface UploadWatcher {
  onProgress?: (progress: { bytesSent: number; totalBytes: number }) => void;
  signal?: AbortSignal;
}

/** A `path` is relative to the app's own folder, which iOS moves on every update. */
export interface Files {
  /** Takes a picked file into the app's folder, and gives its size in bytes. */
  keep(pickedUri: string, path: string): Promise<number>;
  readPicked(pickedUri: string): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  readBase64(path: string): Promise<string>;
  /** Null where there is no such file. */
  uriOf(path: string): Promise<string | null>;
  /** Streams the file from disk, so that it never enters JavaScript's memory. */
  upload(
    path: string,
    url: string,
    options: UploadWatcher & { headers: Record<string, string> },
  ): Promise<{ status: number; body: string }>;
  removeFolder(path: string): Promise<void>;
}

const fileAt = (path: string): File => new File(Paths.document, path);

function makeRoomFor(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** The pickers and iOS's "Open in" hand over a copy that is ours to clear away. */
function isOurCopy(uri: string): boolean {
  return uri.startsWith(Paths.cache.uri) || uri.includes("/Documents/Inbox/");
}

export const phoneFiles: Files = {
  async keep(pickedUri, path) {
    const picked = new File(pickedUri);
    if (isOurCopy(pickedUri)) await picked.move(makeRoomFor(path));
    else await picked.copy(makeRoomFor(path));
    return fileAt(path).size;
  },
  readPicked: (pickedUri) => new File(pickedUri).bytes(),
  async write(path, bytes) {
    // Moved into place whole, so that a killed app leaves no half-written image behind.
    const unfinished = makeRoomFor(`${path}.part`);
    unfinished.write(bytes);
    await unfinished.move(fileAt(path), { overwrite: true });
  },
  readBase64: (path) => fileAt(path).base64(),
  async uriOf(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },
  // A background session would wait for a lost connection instead of reporting it.
  upload: (path, url, options) =>
    fileAt(path).upload(url, { ...options, sessionType: "foreground" }),
  async removeFolder(path) {
    const folder = new Directory(Paths.document, path);
    if (folder.exists) folder.delete();
  },
};
