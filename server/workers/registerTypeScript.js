// On Node 20, `--import tsx` serves the main thread alone, so each worker registers it itself.
import { register } from "tsx/esm/api";

register();
