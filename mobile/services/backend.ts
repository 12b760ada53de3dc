import type {
  Capabilities,
  Entitlement,
  ExportRequest,
  GlossaryCopy,
  OcrReply,
  OcrRequest,
  TranslateReply,
  TranslateRequest,
  UploadedDocument,
  Usage,
} from "@twinleaf/core/api";
import type { Page } from "@twinleaf/core/blocks";
import type { AxiosInstance, AxiosRequestConfig } from "axios";
import { type Account, createAccount } from "./account";
import { Failure } from "./failures";
import type { Files, UploadWatcher } from "./files";
import { errorCodeIn, send } from "./http";

// A long export is megabytes each way, which a slow connection cannot move in the usual time.
const EXPORT_TIMEOUT_MS = 300_000;

export interface Backend {
  account: Account;
  privacyUrl(uiLang: string): string;
  getCapabilities(): Promise<Capabilities>;
  getUsage(): Promise<Usage>;
  putEntitlement(entitlement: Entitlement): Promise<Usage>;
  putGlossary(glossary: GlossaryCopy): Promise<void>;
  uploadDocument(path: string, watcher: UploadWatcher): Promise<UploadedDocument>;
  getPages(serverDocId: string, from: number, count: number): Promise<{ pages: Page[] }>;
  getPageImage(serverDocId: string, index: number, width: number): Promise<Uint8Array>;
  getPicture(serverDocId: string, ref: string): Promise<Uint8Array>;
  deleteDocument(serverDocId: string): Promise<void>;
  deleteAccountData(): Promise<void>;
  recognize(request: Omit<OcrRequest, "accountId">, key: string): Promise<OcrReply>;
  translate(request: Omit<TranslateRequest, "accountId">, key: string): Promise<TranslateReply>;
  exportToWord(request: ExportRequest): Promise<Uint8Array>;
}

export function createBackend(http: AxiosInstance, files: Files): Backend {
  const account = createAccount(http);
  const bearer = (id: string): Record<string, string> => ({ Authorization: `Bearer ${id}` });

  function call<Reply>(method: string, url: string, rest?: AxiosRequestConfig): Promise<Reply> {
    return account.signedIn((id) => send(http, { method, url, headers: bearer(id), ...rest }));
  }

  async function download(
    method: string,
    url: string,
    rest?: AxiosRequestConfig,
  ): Promise<Uint8Array> {
    const options = { ...rest, responseType: "arraybuffer" } as const;
    return new Uint8Array(await call<ArrayBuffer>(method, url, options));
  }

  function callCharged<Reply>(url: string, body: object, key: string): Promise<Reply> {
    return account.signedIn((accountId) => {
      const headers = { ...bearer(accountId), "Idempotency-Key": key };
      return send(http, { method: "POST", url, headers, data: { ...body, accountId } });
    });
  }

  async function uploadDocument(path: string, watcher: UploadWatcher): Promise<UploadedDocument> {
    return account.signedIn(async (id) => {
      // A small request first, so that a lost account or server does not cost a whole upload.
      await send(http, { url: "/usage", headers: bearer(id) });

      const url = http.getUri({ url: "/documents" });
      const headers = { ...bearer(id), "Content-Type": "application/octet-stream" };
      const reply = await files.upload(path, url, { headers, ...watcher }).catch(async () => {
        await send(http, { url: "/health" }); // Fails as "offline" if that was the cause.
        throw new Failure("upload_interrupted");
      });
      if (reply.status >= 400) throw new Failure(errorCodeIn(reply.body));
      return JSON.parse(reply.body);
    });
  }

  return {
    account,
    privacyUrl: (lang) => http.getUri({ url: "/privacy", params: { lang } }),
    getCapabilities: () => send(http, { url: "/capabilities" }),
    getUsage: () => call("GET", "/usage"),
    putEntitlement: (data) => call("PUT", "/entitlement", { data }),
    putGlossary: (data) => call("PUT", "/glossary", { data }),
    uploadDocument,
    getPages: (id, from, count) =>
      call("GET", `/documents/${id}/pages`, { params: { from, count } }),
    getPageImage: (id, index, width) =>
      download("GET", `/documents/${id}/pages/${index}/image`, { params: { width } }),
    getPicture: (id, ref) => download("GET", `/documents/${id}/pictures/${ref}`),
    deleteDocument: (id) => call("DELETE", `/documents/${id}`),
    deleteAccountData: () => call("DELETE", "/account/data"),
    recognize: (request, key) => callCharged("/ocr", request, key),
    translate: (request, key) => callCharged("/translate", request, key),
    exportToWord: (data) => download("POST", "/export", { data, timeout: EXPORT_TIMEOUT_MS }),
  };
}
