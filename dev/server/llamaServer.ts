import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import which from "which";

const HOST = "127.0.0.1";
/** Without a size, it sets memory aside for the whole context of the model. */
const SIZING = ["--parallel", "4", "--ctx-size", "16384"];

/** Returns its chat address, or nothing if it is not on the PATH. It ends with this process. */
export async function startLlamaServer(model: string): Promise<string | undefined> {
  const program = await which("llama-server", { nothrow: true });
  if (!program) return undefined;

  console.log(`Starting llama-server with ${model}, which it downloads the first time.`);
  const port = await freePort();
  const options = [
    "-hf",
    model,
    "--host",
    HOST,
    "--port",
    String(port),
    "--log-disable",
    ...SIZING,
  ];
  const child = spawn(program, options, { stdio: ["ignore", "inherit", "inherit"] });
  child.on("exit", (code) => {
    if (code) console.warn(`llama-server has stopped. To see why, run: llama-server -hf ${model}`);
  });
  process.on("exit", () => child.kill());
  return `http://${HOST}:${port}/v1`;
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, HOST);
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}
