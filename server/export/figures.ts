import type { ExportBlock } from "@twinleaf/core/api";
import { TEXT_AREA } from "./pageSetup";
import { type Xml, xml } from "./xml";

const EMUS_A_POINT = 12_700;

export interface Figures {
  /** A run with the block's picture, shrunk to a width in points. Unset if the JPEG is missing. */
  draw(block: ExportBlock, maxWidth: number): Xml | undefined;
  /** The JPEGs that were drawn, by the id that the document knows them by. */
  drawn: Map<string, Uint8Array>;
}

export function createFigures(jpegs: Map<string, Uint8Array>): Figures {
  const drawn = new Map<string, Uint8Array>();
  const ids = new Map<string, string>();
  let drawingCount = 0;

  return {
    drawn,
    draw({ picture, sourceText }, maxWidth) {
      const jpeg = picture && jpegs.get(picture.ref);
      if (!jpeg) return undefined;
      const id = ids.get(picture.ref) ?? `image${ids.size + 1}`;
      ids.set(picture.ref, id);
      drawn.set(id, jpeg);

      const scale = Math.min(1, maxWidth / picture.width, TEXT_AREA.height / picture.height);
      const emus = (points: number): number => Math.round(points * scale * EMUS_A_POINT);
      const extent = xml`cx="${emus(picture.width)}" cy="${emus(picture.height)}"`;
      return writeDrawing(++drawingCount, id, extent, sourceText);
    },
  };
}

function writeDrawing(number: number, jpegId: string, extent: Xml, description: string): Xml {
  return xml`
    <w:r><w:drawing><wp:inline distT="0" distB="0" distL="0" distR="0">
      <wp:extent ${extent}/>
      <wp:docPr id="${number}" name="Picture ${number}" descr="${description}"/>
      <wp:cNvGraphicFramePr><a:graphicFrameLocks noChangeAspect="1"/></wp:cNvGraphicFramePr>
      <a:graphic><a:graphicData uri="http://schemas.openxmlformats.org/drawingml/2006/picture">
        <pic:pic>
          <pic:nvPicPr><pic:cNvPr id="${number}" name="${jpegId}"/><pic:cNvPicPr/></pic:nvPicPr>
          <pic:blipFill>
            <a:blip r:embed="${jpegId}"/><a:stretch><a:fillRect/></a:stretch>
          </pic:blipFill>
          <pic:spPr>
            <a:xfrm><a:off x="0" y="0"/><a:ext ${extent}/></a:xfrm>
            <a:prstGeom prst="rect"><a:avLst/></a:prstGeom>
          </pic:spPr>
        </pic:pic>
      </a:graphicData></a:graphic>
    </wp:inline></w:drawing></w:r>`;
}
