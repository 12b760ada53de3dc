import type { ExportKind } from "@twinleaf/core/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/primitives";
import type { PageRange } from "@/database/pages";
import { usePageCounts } from "@/hooks/useDocument";

interface GapsNoticeProps {
  documentId: string;
  range: PageRange;
  kind: ExportKind;
}

/** Says beforehand which pages the file will lack a translation or a text for. */
export function GapsNotice({ documentId, range, kind }: GapsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { untranslated = 0, unrecognized = 0 } = usePageCounts(documentId, range) ?? {};
  const gaps = [
    kind !== "source" && untranslated > 0 && t("export.untranslated", { count: untranslated }),
    unrecognized > 0 && t("export.unrecognized", { count: unrecognized }),
  ].filter(Boolean);
  return gaps.length > 0 ? <Notice message={gaps.join("\n")} /> : null;
}
