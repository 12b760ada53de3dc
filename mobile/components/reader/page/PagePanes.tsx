import type { TermPair } from "@twinleaf/core/glossary";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ParagraphBars } from "@/components/primitives";
import { pageImageOf } from "@/features/documents/images";
import { isUnderWay } from "@/features/translating/pageStatus";
import { useLayout } from "@/hooks/reader/useLayout";
import type { OpenPage } from "@/hooks/reader/useOpenPage";
import type { ReadingPlace } from "@/hooks/reader/useReadingPlace";
import type { Selecting } from "@/hooks/reader/useSelection";
import { type Layout, useSettings } from "@/stores/settingsStore";
import { space } from "@/theme";
import { PageImage } from "./PageImage";
import type { Arrangement } from "./PageRow";
import { PageSwipe } from "./PageSwipe";
import { PageText } from "./PageText";

interface PagePanesProps {
  open: OpenPage;
  /** Whether the source is shown as printed rather than as text. */
  prefersImage: boolean;
  glossary: TermPair[];
  place: ReadingPlace;
  selecting: Selecting;
}

interface Panes {
  hasImage: boolean;
  text: Arrangement | null;
}

function panesFor({ open, prefersImage }: PagePanesProps, layout: Layout, isWide: boolean): Panes {
  const hasNoText = open.page.blocks.length === 0;
  // A Word file has no printed page.
  const sourceIsImage = open.document.type !== "docx" && (prefersImage || hasNoText);
  if (!sourceIsImage) {
    const sideBySide = isWide ? "columns" : "stacked";
    return { hasImage: false, text: layout === "sideBySide" ? sideBySide : layout };
  }
  const hasOnlyImage = hasNoText && open.status.state !== "recognizing";
  if (layout === "source" || hasOnlyImage) return { hasImage: true, text: null };
  return { hasImage: layout === "sideBySide", text: "translation" };
}

export function PagePanes(props: PagePanesProps): ReactElement {
  const { open, glossary, place, selecting } = props;
  const { layout, hasRoomForTwoColumns } = useLayout();
  const { width } = useWindowDimensions();
  const textScale = useSettings((settings) => settings.textScale);
  const { hasImage, text } = panesFor(props, layout, hasRoomForTwoColumns);
  const { document, page, status } = open;
  const turn = (pages: number): void => place.turnTo(page.index + pages);

  // Whatever sets the text anew mounts it anew, which opens it at the reading place.
  const wording = page.translation?.targetLang ?? (isUnderWay(status) ? "awaited" : "source");
  const setting = [place.jumpCount, text, width, textScale, text !== "source" && wording];
  return (
    <View style={[styles.panes, hasRoomForTwoColumns && styles.abreast]}>
      {hasImage && (
        <PageImage key={page.id} image={pageImageOf(document, page.index)} onTurn={turn} />
      )}
      {text && (
        <PageSwipe onTurn={turn}>
          {status.state === "recognizing" ? (
            <PageBars />
          ) : (
            <PageText
              key={setting.join()}
              open={open}
              arrangement={text}
              glossary={glossary}
              place={place}
              selecting={selecting}
            />
          )}
        </PageSwipe>
      )}
    </View>
  );
}

function PageBars(): ReactElement {
  return (
    <View style={styles.bars}>
      <ParagraphBars lines={5} />
      <ParagraphBars lines={7} />
      <ParagraphBars lines={4} />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, overflow: "hidden" },
  abreast: { flexDirection: "row" },
  bars: { gap: space.md, padding: space.lg },
});
