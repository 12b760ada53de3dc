import { type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Screen } from "@/components/primitives";
import { BottomBar } from "@/components/reader/bars/BottomBar";
import { SelectionBar } from "@/components/reader/bars/SelectionBar";
import { TopBar } from "@/components/reader/bars/TopBar";
import { MissingPage } from "@/components/reader/page/MissingPage";
import { NeighbourPages } from "@/components/reader/page/NeighbourPages";
import { PageNotice } from "@/components/reader/page/PageNotice";
import { PagePanes } from "@/components/reader/page/PagePanes";
import { useMoreMenu } from "@/components/reader/sheets/useMoreMenu";
import type { Place, ShelfDocument } from "@/database/documents";
import { languagesOf } from "@/features/reading/blockText";
import { useGlossaryOfPage } from "@/hooks/reader/useGlossaryOfPage";
import { useLayout } from "@/hooks/reader/useLayout";
import { useOpenPage } from "@/hooks/reader/useOpenPage";
import { useAutomaticOrders } from "@/hooks/reader/useAutomaticOrders";
import { useReadingPlace } from "@/hooks/reader/useReadingPlace";
import { useSelection } from "@/hooks/reader/useSelection";
import { useDocument } from "@/hooks/useDocument";
import type { ScreenProps } from "./navigation/routes";

interface ReaderProps {
  document: ShelfDocument;
  requestedPlace?: Place;
}

export function ReaderScreen({ route: { params } }: ScreenProps<"Reader">): ReactElement {
  const document = useDocument(params.documentId);
  return (
    <Screen isWide>
      {document && <Reader key={document.id} document={document} requestedPlace={params.place} />}
    </Screen>
  );
}

function Reader({ document, requestedPlace }: ReaderProps): ReactElement {
  const place = useReadingPlace(document, requestedPlace);
  const open = useOpenPage(document, place.pageIndex);
  const selecting = useSelection(place.pageIndex);
  const glossary = useGlossaryOfPage(
    open?.page.blocks,
    open ? languagesOf(document, open.page) : document,
  );
  const { layout, chooseLayout } = useLayout();
  const [prefersImage, setPrefersImage] = useState(false);
  useAutomaticOrders(document, place.pageIndex, open);

  function onToggleImage(): void {
    setPrefersImage(!prefersImage);
    if (layout === "translation") chooseLayout("source");
  }

  function onStartSelecting(): void {
    setPrefersImage(false);
    selecting.start();
  }

  const showMoreMenu = useMoreMenu({
    document,
    open,
    prefersImage,
    onToggleImage,
    onStartSelecting,
  });

  // At a page turn the text is drawn first, and the bars catch up a frame later.
  const topBar = useDeferredValue(
    <TopBar title={document.title} open={open} onMore={showMoreMenu} />,
  );
  const bottomBar = useDeferredValue(<BottomBar document={document} open={open} place={place} />);

  return (
    <>
      {topBar}
      <View style={styles.page}>
        <NeighbourPages documentId={document.id} pageIndex={place.pageIndex} />
        {open === null && <MissingPage document={document} />}
        {open && <PageNotice open={open} glossary={glossary} />}
        {open && (
          <PagePanes
            open={open}
            prefersImage={prefersImage}
            glossary={glossary}
            place={place}
            selecting={selecting}
          />
        )}
      </View>
      {open && selecting.selection ? (
        <SelectionBar open={open} selection={selecting.selection} onDone={selecting.stop} />
      ) : (
        bottomBar
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
