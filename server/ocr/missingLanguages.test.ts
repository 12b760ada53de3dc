import { LANGUAGE_CODES } from "@twinleaf/core/languages";
import { expect, test } from "vitest";
import { describeMissingLanguages } from "./missingLanguages";

test("nothing is said where every language is installed", () => {
  expect(describeMissingLanguages({ languages: LANGUAGE_CODES })).toBeNull();
});

test("a missing language is named with the data that it needs", () => {
  const languages = LANGUAGE_CODES.filter((language) => language !== "ja");
  expect(describeMissingLanguages({ languages })).toBe(
    "Scans and photos in ja cannot be read: install Tesseract's data for jpn, jpn_vert.",
  );
});

test("without any language, Tesseract itself is asked for", () => {
  expect(describeMissingLanguages({ languages: [] })).toContain("install Tesseract 5");
});
