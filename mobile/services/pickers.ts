import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { addEventListener, getInitialURL } from "expo-linking";
import { Platform } from "react-native";
import { Failure } from "./failures";
import FILE_TYPES from "./fileTypes.json";
import { fitForUpload } from "./photoFitting";

export interface PickedFile {
  uri: string;
  name: string;
  size: number;
}

/** A cancelled picker gives no files. */
export interface Pickers {
  pickDocuments(): Promise<PickedFile[]>;
  /** Their addresses, in the order picked. */
  pickPhotos(): Promise<string[]>;
  pickSpreadsheet(): Promise<PickedFile[]>;
  /** Reports each file that another app opens in Twinleaf, as a picker that gives that file. */
  onFileOpened(listener: (pick: () => Promise<PickedFile[]>) => void): () => void;
}

// A .doc can be picked so that its owner gets advice, where a greyed-out file would give none.
const DOCUMENT_TYPES = [FILE_TYPES.pdf.mimeType, FILE_TYPES.docx.mimeType, "application/msword"];

// Android's file providers disagree on what a .csv is.
const SPREADSHEET_TYPES = ["text/*", "application/csv", "application/vnd.ms-excel"];

/** The system's pickers ask for no permission themselves, but a device's policy can deny them. */
function reportDenial(error: { code?: string }): never {
  throw error.code?.includes("PERMISSION") ? new Failure("permission_denied") : error;
}

function describe(uri: string, name: string, size?: number): PickedFile {
  return { uri, name, size: size ?? new File(uri).size };
}

function describeOpened(url: string): PickedFile {
  // Many Android apps end a file's address in an id of their own, which is no title.
  const { name } = new File(url);
  return describe(url, /\.(pdf|docx)$/i.test(name) ? name : "");
}

// The system names the file that launched the app however often it is asked.
let hasTakenLaunchFile = false;

async function pickFiles(type: string[], multiple: boolean): Promise<PickedFile[]> {
  // On Android the picker would copy the file on the main thread, and its address serves as well.
  const copyToCacheDirectory = Platform.OS !== "android";
  const options = { type, multiple, copyToCacheDirectory };
  const { assets } = await getDocumentAsync(options).catch(reportDenial);
  return (assets ?? []).map(({ uri, name, size }) => describe(uri, name, size));
}

export const phonePickers: Pickers = {
  pickDocuments: () => pickFiles(DOCUMENT_TYPES, true),
  pickSpreadsheet: () => pickFiles(SPREADSHEET_TYPES, false),
  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: true,
      orderedSelection: true,
    }).catch(reportDenial);
    const uris: string[] = [];
    for (const photo of assets ?? []) uris.push(await fitForUpload(photo));
    return uris;
  },
  onFileOpened(listener) {
    function report(url: string | null): void {
      if (url && /^(file|content):/.test(url)) listener(async () => [describeOpened(url)]);
    }
    if (!hasTakenLaunchFile) void getInitialURL().then(report);
    hasTakenLaunchFile = true;
    const subscription = addEventListener("url", ({ url }) => report(url));
    return () => subscription.remove();
  },
};
