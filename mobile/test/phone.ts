import { createDatabase } from "@/database/database";
import { createBackend } from "@/services/backend";
import { createFakeBilling } from "../../dev/app/fakeBilling";
import { createStandInServer } from "../../dev/server/standInServer";
import { createLink } from "./link";
import { openConnection } from "./sqlite";

function createFiles(link) {
  const stored = new Map();
  return {
    stored,
    async keep(uri, path) {
      stored.set(path, Buffer.from(uri));
      return uri.length;
    },
    readPicked: jest.fn(),
    write: async (path, bytes) => void stored.set(path, Buffer.from(bytes)),
    readBase64: async (path) => stored.get(path).toString("base64"),
    uriOf: async (path) => (stored.has(path) ? `file:///${path}` : null),
    async upload(_path, url, { headers }) {
      const { status, body } = await link.carry({ method: "POST", path: url, headers });
      return { status, body: JSON.stringify(body) };
    },
    async removeFolder(folder) {
      for (const path of stored.keys()) if (path.startsWith(`${folder}/`)) stored.delete(path);
    },
  };
}

/** Speaks each text for a second. */
function createSpeech() {
  let finish = () => {};
  return {
    maxTextLength: 4000,
    listVoices: async () =>
      ["en-US", "zh-CN"].map((language) => ({ identifier: language, language })),
    speak: jest.fn(
      () =>
        new Promise((resolve) => {
          finish = resolve;
          setTimeout(resolve, 1000);
        }),
    ),
    stop: jest.fn(async () => finish()),
  };
}

/** The app's services on real SQLite and the stand-in server, with a test's handles on them. */
export function createPhone() {
  const server = createStandInServer();
  const link = createLink(server);
  const files = createFiles(link);
  const dialogs = { ask: jest.fn(async () => null) };
  return {
    backend: createBackend(link.http, files),
    billing: createFakeBilling(dialogs),
    database: createDatabase(Promise.resolve(openConnection())),
    dialogs,
    files,
    network: link.network,
    pickers: {
      pickDocuments: jest.fn(),
      pickPhotos: jest.fn(),
      pickSpreadsheet: jest.fn(),
      onFileOpened: jest.fn(),
    },
    sharing: { share: jest.fn(async () => {}) },
    speech: createSpeech(),
    system: {
      openAppSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      copy: jest.fn(async () => {}),
      tick() {},
      setKeepAwake: jest.fn(),
      setAppearance() {},
    },

    server,
    link,
    usedUnits: () => server.state.accounts[0].usedUnits,
    sentTo: (path) =>
      server.requests.filter((request) => request.path === path).map(({ body }) => body),
    lastQuestion: () => dialogs.ask.mock.lastCall[0],
    /** Presses the button with this label in the next dialog. */
    willAnswer: (label) =>
      dialogs.ask.mockImplementationOnce(
        async ({ answers }) => answers.find((answer) => answer.label === label).id,
      ),
  };
}
