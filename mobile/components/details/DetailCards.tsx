import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LanguageRow } from "@/components/pickers/languagePickers";
import { ModeRow } from "@/components/pickers/modePickers";
import { Card, CardRow } from "@/components/primitives";
import { changeDocument, type ShelfDocument } from "@/database/documents";
import { costOfUntranslated } from "@/features/translating/pageStatus";
import { usePageCounts } from "@/hooks/useDocument";
import { useServices } from "@/hooks/useServices";
import { formatDate, formatSize } from "@/i18n/formats";

interface DetailCardProps {
  document: ShelfDocument;
}

export function TranslationCard({ document }: DetailCardProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const { id, pageCount } = document;
  const counts = usePageCounts(id, { from: 0, to: pageCount - 1 });
  return (
    <Card>
      <LanguageRow
        icon="text-outline"
        label={t("languages.source")}
        chosen={document.sourceLang}
        placeholder={t("languages.unknown")}
        onChoose={(sourceLang) => changeDocument(database, id, { sourceLang })}
      />
      <LanguageRow
        icon="language-outline"
        label={t("languages.target")}
        chosen={document.targetLang}
        onChoose={(targetLang) => changeDocument(database, id, { targetLang })}
      />
      <ModeRow
        label={t("modes.title")}
        chosen={document.mode}
        onChoose={(mode) => changeDocument(database, id, { mode })}
      />
      <CardRow
        icon="checkmark-circle-outline"
        label={t("details.translated")}
        value={counts && t("details.translatedOf", { done: counts.translated, total: pageCount })}
      />
      {document.status === "ready" && (
        <CardRow
          icon="speedometer-outline"
          label={t("details.rest")}
          value={counts && t("counts.units", { count: costOfUntranslated(counts, document.mode) })}
        />
      )}
    </Card>
  );
}

export function FileCard({ document }: DetailCardProps): ReactElement {
  const { t } = useTranslation();
  const { type, pageCount, sizeBytes, importedAt } = document;
  return (
    <Card>
      <CardRow icon="document-outline" label={t("details.type")} value={t(`shelf.types.${type}`)} />
      <CardRow icon="copy-outline" label={t("details.pages")} value={String(pageCount)} />
      <CardRow icon="archive-outline" label={t("details.size")} value={formatSize(sizeBytes)} />
      <CardRow
        icon="calendar-outline"
        label={t("details.imported")}
        value={formatDate(importedAt)}
      />
    </Card>
  );
}
