import type { TermPair } from "@twinleaf/core/glossary";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { languagesOf } from "@/features/reading/blockText";
import { isUnderWay } from "@/features/translating/pageStatus";
import type { OpenPage } from "@/hooks/reader/useOpenPage";
import type { ReadingPlace } from "@/hooks/reader/useReadingPlace";
import { useRows } from "@/hooks/reader/useRows";
import { useScrollAnchor } from "@/hooks/reader/useScrollAnchor";
import type { Selecting } from "@/hooks/reader/useSelection";
import { useSettings } from "@/stores/settingsStore";
import { COLUMN_WIDTH, space, themedStyles } from "@/theme";
import { PageContext, type PageScope } from "./pageContext";
import { type Arrangement, COLUMN_GAP, PageRow } from "./PageRow";

/** Keeps an editor's buttons above the keyboard as well as its field. */
const ROOM_BELOW_THE_CARET = 96;

interface PageTextProps {
  open: OpenPage;
  arrangement: Arrangement;
  glossary: TermPair[];
  place: ReadingPlace;
  selecting: Selecting;
}

export function PageText(props: PageTextProps): ReactElement {
  const { open, arrangement, place, selecting } = props;
  const { page, status } = open;
  const styles = useStyles();
  const scope = useScopeOf(props);
  const rows = useRows(page.blocks, place.topBlockId() === null);
  const { scrollRef, onRowLayout, onScroll } = useScrollAnchor(rows, place);
  const firstFootnote = rows.find((row) => row.blocks[0].kind === "footnote");

  return (
    <PageContext value={scope}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        onScroll={onScroll}
        scrollEventThrottle={100}
        bottomOffset={ROOM_BELOW_THE_CARET}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.page, arrangement === "columns" && styles.twoColumns]}>
          {rows.map((row) => (
            <View
              key={row.id}
              onLayout={({ nativeEvent }) => onRowLayout(row, nativeEvent.layout.y)}
              style={styles.row}
            >
              {row === firstFootnote && <View style={styles.footnoteRule} />}
              <PageRow
                row={row}
                arrangement={arrangement}
                translation={page.translation}
                isTranslationAwaited={!page.translation && isUnderWay(status)}
                selection={selecting.selection}
              />
            </View>
          ))}
        </View>
      </KeyboardAwareScrollView>
    </PageContext>
  );
}

function useScopeOf({ open, arrangement, glossary, selecting }: PageTextProps): PageScope {
  const textScale = useSettings((settings) => settings.textScale);
  const { sourceLang, targetLang } = languagesOf(open.document, open.page);
  const documentId = open.document.id;
  const pageIndex = open.page.index;
  const isSelecting = selecting.selection !== null;
  const onSelect = selecting.toggle;
  return useMemo(
    () => ({
      documentId,
      pageIndex,
      languages: { sourceLang, targetLang },
      terms: {
        source: glossary.map((term) => term.sourceTerm),
        translation: glossary.map((term) => term.targetTerm),
      },
      textScale,
      isSourceInSight: arrangement !== "translation",
      isSelecting,
      onSelect,
    }),
    [
      documentId,
      pageIndex,
      sourceLang,
      targetLang,
      glossary,
      textScale,
      arrangement,
      isSelecting,
      onSelect,
    ],
  );
}

const useStyles = themedStyles((colors) => ({
  page: {
    width: "100%",
    maxWidth: COLUMN_WIDTH + 2 * space.lg,
    alignSelf: "center",
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
  },
  twoColumns: { maxWidth: 2 * (COLUMN_WIDTH + space.lg) + COLUMN_GAP },
  row: { paddingTop: space.md },
  footnoteRule: {
    width: 96,
    height: StyleSheet.hairlineWidth,
    marginVertical: space.md,
    backgroundColor: colors.secondary,
  },
}));
