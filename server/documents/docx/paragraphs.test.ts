import { expect, test } from "vitest";
import { blocksOf, textsOf } from "./test/wordFiles";
import { p, r, set, style } from "./test/wordXml";

const DELETED_END = "<w:rPr><w:del/></w:rPr>";

function field(instruction: string, result: string): string {
  const boundary = (type: string) => r(`<w:fldChar w:fldCharType="${type}"/>`);
  return boundary("begin") + instruction + boundary("separate") + r(result) + boundary("end");
}

test("tracked insertions and deletions read as accepted", async () => {
  const deleted = `<w:del>${r("<w:delText>ten</w:delText><w:tab/>")}</w:del>`;
  const body = p(r("Pay ") + deleted + `<w:ins>${r("five")}</w:ins>`);
  expect(await textsOf(body)).toEqual(["Pay five"]);
});

test("moved text is read once, at its new place", async () => {
  const body = p(`<w:moveFrom>${r("B")}</w:moveFrom>${r("A")}<w:moveTo>${r("B")}</w:moveTo>`);
  expect(await textsOf(body)).toEqual(["AB"]);
});

test("a paragraph whose end was deleted joins the next", async () => {
  expect(await textsOf(p("One ", DELETED_END) + p("sentence."))).toEqual(["One sentence."]);
});

test("a last paragraph whose end was deleted is kept", async () => {
  expect(await textsOf(p("The end.", DELETED_END))).toEqual(["The end."]);
});

test("a drop cap joins its word", async () => {
  expect(await textsOf(p("O", `<w:framePr w:dropCap="drop"/>`) + p("nce."))).toEqual(["Once."]);
});

test("a field reads as its result", async () => {
  const body = p(r("See ") + field(r("<w:instrText>REF _Ref1</w:instrText>"), "clause 4"));
  expect(await textsOf(body)).toEqual(["See clause 4"]);
});

test("a field within another's instruction is not read", async () => {
  const condition = field(r("<w:instrText>MERGEFIELD sex</w:instrText>"), "F");
  expect(await textsOf(p(field(condition, "Madam")))).toEqual(["Madam"]);
});

test("a form's check box shows its state", async () => {
  const box = "<w:ffData><w:checkBox><w:checked/></w:checkBox></w:ffData>";
  const begin = r(`<w:fldChar w:fldCharType="begin">${box}</w:fldChar>`);
  const end = r(`<w:fldChar w:fldCharType="end"/>`);
  expect(await textsOf(p(begin + end + r(" Agreed")))).toEqual(["☒ Agreed"]);
});

test("content controls are read, around paragraphs and within them", async () => {
  const control = (content: string) => `<w:sdt><w:sdtContent>${content}</w:sdtContent></w:sdt>`;
  expect(await textsOf(control(p(r("Name: ") + control(r("Ana")))))).toEqual(["Name: Ana"]);
});

test.each([
  ["directly", "<w:vanish/>"],
  ["by its style", set("rStyle", "Aside")],
])("text that is hidden %s is left out", async (_, format) => {
  const styles = style("Aside", "Aside", "<w:rPr><w:vanish/></w:rPr>");
  expect(await textsOf(p(r("Shown") + r("Hidden", format)), { styles })).toEqual(["Shown"]);
});

test("a reading printed above a word is left out", async () => {
  const ruby = `<w:ruby><w:rt>${r("ねこ")}</w:rt><w:rubyBase>${r("猫")}</w:rubyBase></w:ruby>`;
  expect(await textsOf(p(r(ruby) + r("である")))).toEqual(["猫である"]);
});

test("a raised exponent does not run into its number", async () => {
  expect(await textsOf(p(r("10") + r("-6", set("vertAlign", "superscript"))))).toEqual(["10⁻⁶"]);
});

test("a character of the Symbol font becomes Unicode", async () => {
  expect(await textsOf(p(r(`<w:sym w:font="Symbol" w:char="F061"/>`)))).toEqual(["α"]);
});

test("the lines of an address stay lines", async () => {
  const body = p(r("Mill Lane") + r("<w:br/>") + r("Leeds"));
  expect(await textsOf(body)).toEqual(["Mill Lane\nLeeds"]);
});

test("a line break within a sentence is a space", async () => {
  const body = p(r("It rose ") + r("<w:br/>") + r("at night."));
  expect(await textsOf(body)).toEqual(["It rose at night."]);
});

test("a paragraph with nothing visible gives no block", async () => {
  expect(await textsOf(p("") + p(" \u00a0\u200b") + p("Text"))).toEqual(["Text"]);
});

test("an entry of the table of contents loses Word's page number", async () => {
  const entry = p(r("Costs in 2024") + r("<w:tab/>") + r("12"), set("pStyle", "11"));
  expect(await textsOf(entry, { styles: style("11", "toc 1") })).toEqual(["Costs in 2024"]);
});

test.each([
  ["caption", "caption"],
  ["EndNote Bibliography", "reference"],
  ["Source Code", "code"],
])("the style %s gives the role %s", async (name, role) => {
  const blocks = await blocksOf(p("Text", set("pStyle", "a1")), { styles: style("a1", name) });
  expect(blocks).toMatchObject([{ role }]);
});
