import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { init } from "@embedpdf/pdfium";

/** The parts of Emscripten's runtime that we use. The heap views change as memory grows. */
interface Runtime {
  HEAPU8: Uint8Array;
  HEAPU32: Uint32Array;
  HEAPF32: Float32Array;
  HEAPF64: Float64Array;
  addFunction(callback: (...values: number[]) => number | void, signature: string): number;
  removeFunction(pointer: number): void;
  UTF8ToString(pointer: number): string;
}

const wasmPath = createRequire(import.meta.url).resolve("@embedpdf/pdfium/pdfium.wasm");

const library = await init({ wasmBinary: readFileSync(wasmPath) });
library.PDFiumExt_Init();

export const runtime = library.pdfium as unknown as Runtime;
export const { malloc, free } = library.pdfium.wasmExports;

/** PDFium's C functions. The package's wrappers of them cost more than the calls for each glyph. */
export const pdfium = library.pdfium.wasmExports as unknown as Record<
  keyof typeof library,
  (...values: number[]) => number
>;

export const SCRATCH_BYTES = 256;

/** Where PDFium writes the results of a call. Read them before the next call. */
export const scratch = malloc(SCRATCH_BYTES);

export function scratchFloat(index: number): number {
  return runtime.HEAPF32[scratch / 4 + index];
}

export function scratchDouble(index: number): number {
  return runtime.HEAPF64[scratch / 8 + index];
}

export function scratchInteger(index: number): number {
  return runtime.HEAPU32[scratch / 4 + index];
}

/** A C struct whose fields are all 32-bit integers or pointers. The caller frees it. */
export function allocateStruct(fields: number[]): number {
  const pointer = malloc(fields.length * 4);
  runtime.HEAPU32.set(fields, pointer / 4);
  return pointer;
}

export function allocateText(text: string): number {
  const bytes = Buffer.from(`${text}\0`);
  const pointer = malloc(bytes.length);
  runtime.HEAPU8.set(bytes, pointer);
  return pointer;
}
