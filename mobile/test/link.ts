import { AxiosError, create as createAxios } from "axios";

/** The connection between a phone and the stand-in server, which a test can cut or slow. */
export function createLink(server) {
  const watchers = new Set();
  const tellWatchers = () => watchers.forEach((watcher) => watcher(isUp));
  let isUp = true;
  let beforeChargedReply = async () => {};

  async function carry(request) {
    if (!isUp) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    const reply = server.handle(request);
    if (["/translate", "/ocr"].includes(request.path)) await beforeChargedReply();
    return reply;
  }

  const http = createAxios({
    async adapter(config) {
      const { method, headers, data } = config;
      const request = {
        method,
        headers,
        path: http.getUri(config),
        body: data && JSON.parse(data),
      };
      const { status, body } = await carry(request);
      const response = { status, data: body, headers: {}, config };
      if (status < 400) return response;

      if (config.responseType === "arraybuffer") response.data = Buffer.from(JSON.stringify(body));
      throw new AxiosError("Refused", AxiosError.ERR_BAD_RESPONSE, config, null, response);
    },
  });

  return {
    http,
    carry,
    network: {
      watch(watcher) {
        watchers.add(watcher);
        watcher(isUp);
        return () => watchers.delete(watcher);
      },
      recheck: tellWatchers,
    },
    setUp(up) {
      isUp = up;
      tellWatchers();
    },
    /** The server does the work, and its replies arrive when the returned function is called. */
    holdReplies() {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      beforeChargedReply = () => released;
      return release;
    },
    /** The server does the work, but its next reply never arrives. */
    loseNextReply() {
      beforeChargedReply = async () => {
        beforeChargedReply = async () => {};
        throw new AxiosError("Timed out", AxiosError.ETIMEDOUT);
      };
    },
  };
}
