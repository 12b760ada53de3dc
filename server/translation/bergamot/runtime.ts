import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { dirname } from "node:path";
import { compileFunction } from "node:vm";

/** An object on the WebAssembly heap, which stays there until it is deleted. */
interface Handle {
  delete(): void;
}

interface Vector<Item> extends Handle {
  push_back(item: Item): void;
  get(index: number): Item;
}

export interface Memory extends Handle {
  getByteArrayView(): Int8Array;
}

type Model = Handle;

type Options = Vector<{ alignment: boolean; html: boolean; qualityScores: boolean }>;
type Responses = Vector<Handle & { getTranslatedText(): string }>;

interface Service {
  translate(model: Model, texts: Vector<string>, options: Options): Responses;
}

/** The part of Bergamot's C++ interface that we call. */
export interface Runtime {
  AlignedMemory: new (size: number, alignment: number) => Memory;
  AlignedMemoryList: new () => Vector<Memory>;
  BlockingService: new (options: { cacheSize: number }) => Service;
  TranslationModel: new (
    yaml: string,
    weights: Memory,
    shortlist: Memory,
    vocabularies: Vector<Memory>,
    qualityModel: null,
  ) => Model;
  VectorString: new () => Vector<string>;
  VectorResponseOptions: new () => Options;
}

const require = createRequire(import.meta.url);
const BUILD = "@browsermt/bergamot-translator/worker/bergamot-translator-worker";
const gluePath = require.resolve(`${BUILD}.js`);
const glue = await readFile(gluePath, "utf8");
const wasm = await WebAssembly.compile(await readFile(require.resolve(`${BUILD}.wasm`)));

/** Starts the package's WebAssembly without its wrapper, which does not load on Node 20. */
export function startRuntime(): Promise<Runtime> {
  return new Promise((resolve, reject) => {
    // The glue adds the C++ classes to this object.
    const runtime = {
      instantiateWasm(imports: WebAssembly.Imports, done: (made: WebAssembly.Instance) => void) {
        instantiate(wasm, imports).then(done).catch(reject);
        return {};
      },
      onRuntimeInitialized: () => resolve(runtime as unknown as Runtime),
      // What it prints may quote the text that it was given.
      print: () => {},
      printErr: () => {},
    };
    // It calls _malloc and _free as globals, which each new runtime overwrites. With this object
    // as its scope it finds its own.
    const scope = { contextExtensions: [runtime] };
    const runGlue = compileFunction(glue, ["Module", "require", "__dirname"], scope);
    runGlue(runtime, require, dirname(gluePath));
  });
}

/** Firefox supplies native matrix routines; elsewhere each is linked to the module's own. */
async function instantiate(
  wasm: WebAssembly.Module,
  imports: WebAssembly.Imports,
): Promise<WebAssembly.Instance> {
  const routines = WebAssembly.Module.imports(wasm)
    .filter(({ module }) => module === "wasm_gemm")
    .map(({ name }) => {
      const own = `${name.replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase())}Fallback`;
      return [name, (...args: number[]) => (instance.exports[own] as CallableFunction)(...args)];
    });
  const instance: WebAssembly.Instance = await WebAssembly.instantiate(wasm, {
    ...imports,
    wasm_gemm: Object.fromEntries(routines),
  });
  return instance;
}
