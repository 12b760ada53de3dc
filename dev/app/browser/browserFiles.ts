import axios from "axios";
import { delMany, get, keys, set } from "idb-keyval";
import type { Files } from "@/services/files";

async function blobAt(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) throw new Error(`There is no file at ${path}`);
  return blob;
}

function asBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(",")[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps the app's files in IndexedDB. */
export const browserFiles: Files = {
  async keep(pickedUri, path) {
    const blob = await (await fetch(pickedUri)).blob();
    await set(path, blob);
    return blob.size;
  },
  readPicked: async (pickedUri) => new Uint8Array(await (await fetch(pickedUri)).arrayBuffer()),
  write: (path, bytes) => set(path, new Blob([bytes as BlobPart])),
  readBase64: async (path) => asBase64(await blobAt(path)),
  async uriOf(path) {
    const blob = await get<Blob>(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async upload(path, url, { headers, onProgress, signal }) {
    const blob = await blobAt(path);
    const { status, data } = await axios.post<string>(url, blob, {
      headers,
      signal,
      responseType: "text",
      validateStatus: null,
      onUploadProgress: ({ loaded }) => onProgress?.({ bytesSent: loaded, totalBytes: blob.size }),
    });
    return { status, body: data };
  },
  async removeFolder(folder) {
    const paths = await keys<string>();
    await delMany(paths.filter((path) => path.startsWith(`${folder}/`)));
  },
};
