import en from "./en.json";
import zhHans from "./zh-Hans.json";

/** Each string's key with the values that it takes. Chinese has no singular. */
function outline(strings, path = "") {
  return Object.entries(strings).flatMap(([key, value]) => {
    if (typeof value !== "string") return outline(value, `${path}${key}.`);
    if (key.endsWith("_one")) return [];
    return `${path}${key} ${(value.match(/{{\w+/g) ?? []).sort()}`;
  });
}

test("every string is there in Chinese, with the same values", () => {
  expect(outline(zhHans)).toEqual(outline(en));
});
