import { expect, test } from "vitest";
import { blocksOf, type Parts, textsOf } from "./test/wordFiles";
import { p, picture, r } from "./test/wordXml";

const WITH_IMAGE: Parts = { image: ["media/image1.png", new Uint8Array()] };

test("a text box that is stored in two forms is read once, after its paragraph", async () => {
  const box = `<w:txbxContent>${p("Boxed")}</w:txbxContent>`;
  const forms = `<mc:AlternateContent>
      <mc:Choice Requires="wps"><w:drawing>${box}</w:drawing></mc:Choice>
      <mc:Fallback><w:pict>${box}</w:pict></mc:Fallback>
    </mc:AlternateContent>`;
  expect(await textsOf(p(r("One ") + r(forms) + r("line")))).toEqual(["One line", "Boxed"]);
});

test("a picture is a figure with its size in points", async () => {
  expect(await blocksOf(p(picture()), WITH_IMAGE)).toMatchObject([
    { role: "figure", picture: { width: 200, height: 100 } },
  ]);
});

test("an embedded object, such as a MathType equation, is read as its picture", async () => {
  const shape = `<v:shape style="width:1in;height:18pt"><v:imagedata r:id="image"/></v:shape>`;
  expect(await blocksOf(p(r(`<w:object>${shape}</w:object>`)), WITH_IMAGE)).toMatchObject([
    { picture: { width: 72, height: 18 } },
  ]);
});

test("a chart is read as its title and a table of its data", async () => {
  const point = (value: string) => `<c:pt idx="0"><c:v>${value}</c:v></c:pt>`;
  const chart = `<c:chart>
      <c:title><a:t>Water level</a:t></c:title>
      <c:ser>
        <c:tx>${point("Metres")}</c:tx>
        <c:cat>${point("March")}</c:cat>
        <c:val>${point("4.4000000000000004")}</c:val>
      </c:ser>
    </c:chart>`;
  const body = p(r(`<w:drawing><c:chart r:id="chart"/></w:drawing>`));
  expect(await blocksOf(body, { chart })).toMatchObject([
    { sourceText: "Water level", role: "caption" },
    { sourceText: "Metres", cell: { row: 0, column: 1 } },
    { sourceText: "March", cell: { row: 1, column: 0 } },
    { sourceText: "4.4", cell: { row: 1, column: 1 } },
  ]);
});

test("SmartArt is read as a list", async () => {
  const diagramData = "<a:p><a:t>Plan</a:t></a:p><a:p/><a:p><a:t>Build</a:t></a:p>";
  const body = p(r(`<w:drawing><dgm:relIds r:dm="diagramData"/></w:drawing>`));
  expect(await textsOf(body, { diagramData })).toEqual(["Plan", "Build"]);
});
