import { AxiosError, CanceledError, create as createAxios } from "axios";

/** The connection between a phone and the stand-in server, which a test can cut or slow. */
export function createLink(server) {
  const watchers = new Set();
  let isUp = true;
  let held = Promise.resolve();

  async function carry(request) {
    if (!isUp) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    const reply = server.handle(request);
    if (["/translate", "/ocr"].includes(request.path)) await held;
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
      const aborted = new Promise((_, reject) => {
        config.signal.addEventListener("abort", () => reject(new CanceledError()));
      });
      const { status, body } = await Promise.race([carry(request), aborted]);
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
      check: async () => isUp,
    },
    setUp(up) {
      isUp = up;
      watchers.forEach((watcher) => watcher(isUp));
    },
    /** The server does the work, and its replies arrive when the returned function is called. */
    holdReplies() {
      let release;
      held = new Promise((resolve) => (release = resolve));
      return release;
    },
  };
}
