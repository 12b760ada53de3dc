import { runDevServer } from "../devServer";

await runDevServer();
