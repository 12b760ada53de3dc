import { writeField, writeParagraph, writeText } from "./textRuns";
import { type Xml, xml } from "./xml";

export const TWIPS_A_POINT = 20;

/** What the margins leave of an A4 page, in points, with room for a caption. */
export const TEXT_AREA = { width: 451, height: 640 };

/** Without this, Word opens the file in its mode for Word 2007. */
export const CURRENT_WORD_SETTINGS = xml`
  <w:compat>
    <w:compatSetting w:name="compatibilityMode" w:val="15"
      w:uri="http://schemas.microsoft.com/office/word"/>
  </w:compat>`;

export function writeSection(firstNoteNumber: number): Xml {
  return xml`
    <w:sectPr>
      <w:footerReference w:type="default" r:id="footer"/>
      <w:footnotePr><w:numStart w:val="${firstNoteNumber}"/></w:footnotePr>
      <w:pgSz w:w="11906" w:h="16838"/>
      <w:pgMar w:top="1440" w:right="1440" w:bottom="1440" w:left="1440"
        w:header="708" w:footer="708" w:gutter="0"/>
    </w:sectPr>`;
}

export function writeFooter(title: string): Xml {
  const pageNumber = writeField("PAGE", "1", xml``);
  return writeParagraph("Footer", [...writeText(title && `${title}  ·  `, xml``), pageNumber]);
}
