import { Refusal } from "@twinleaf/core/errors";

export const double = (value) => value * 2;

export function refuse() {
  throw new Refusal("cannot_open", "Not this one");
}

export function hang() {
  for (;;);
}

export function crash() {
  process.exit(1);
}
