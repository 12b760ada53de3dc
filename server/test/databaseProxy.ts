import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

/** Stands between a server and PostgreSQL, so that a test can take the database away. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  let isUp = true;
  const proxy = createServer((socket) => {
    if (!isUp) return socket.destroy();
    sockets.push(socket);
    pipeline(socket, connect(target), socket, () => {});
  });
  await once(proxy.listen(0, "127.0.0.1").unref(), "listening");
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    url: url.href,
    goDown() {
      isUp = false;
      for (const socket of sockets) socket.destroy();
    },
    comeBack() {
      isUp = true;
    },
  };
}
