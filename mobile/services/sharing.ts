import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import FILE_TYPES from "./fileTypes.json";

export interface SharedFile {
  /** Without its ending. */
  name: string;
  type: keyof typeof FILE_TYPES;
  content: Uint8Array | string;
}

export interface Sharing {
  share(file: SharedFile): Promise<void>;
}

export const phoneSharing: Sharing = {
  async share({ name, type, content }) {
    const file = new File(Paths.cache, "shared", `${name}.${type}`);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, FILE_TYPES[type]);
  },
};
