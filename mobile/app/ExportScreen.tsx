import { useMutation } from "@tanstack/react-query";
import { EXPORT_KINDS, type ExportKind } from "@twinleaf/core/api";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { GapsNotice } from "@/components/export/GapsNotice";
import { RangeFields } from "@/components/export/RangeFields";
import {
  AppText,
  Button,
  Card,
  CardRow,
  type IconName,
  Notice,
  Screen,
  ScreenScroll,
  StackHeader,
} from "@/components/primitives";
import type { ShelfDocument } from "@/database/documents";
import type { PageRange } from "@/database/pages";
import { exportToWord } from "@/features/exporting/exportToWord";
import { failureInOneLine, reportFailure } from "@/features/prompts";
import { typedRange } from "@/features/reading/pageNumbers";
import { useDocument } from "@/hooks/useDocument";
import { useServices } from "@/hooks/useServices";
import { failureCodeOf } from "@/services/failures";
import { useActivity } from "@/stores/activityStore";
import type { ScreenProps } from "./navigation/routes";

const ICONS: Record<ExportKind, IconName> = {
  source: "text-outline",
  translation: "language-outline",
  bilingual: "book-outline",
};

export function ExportScreen({ route }: ScreenProps<"Export">): ReactElement {
  const { t } = useTranslation();
  const document = useDocument(route.params.documentId);
  return (
    <Screen>
      <StackHeader title={t("export.title")} />
      {document && <ExportForm document={document} />}
    </Screen>
  );
}

function ExportForm({ document }: { document: ShelfDocument }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const isOnline = useActivity((activity) => activity.isOnline);
  const [kind, setKind] = useState<ExportKind>("bilingual");
  const [typed, setTyped] = useState({ from: "1", to: String(document.pageCount) });
  const range = typedRange(typed, document.pageCount);
  const writing = useMutation({
    mutationFn: (pages: PageRange) => exportToWord(services, document, kind, pages),
  });

  function start(): void {
    if (!range) return;
    // Given here, the callback is dropped if the reader has left the screen meanwhile.
    writing.mutate(range, {
      onSuccess: (file) => services.sharing.share(file).catch(reportFailure),
    });
  }

  return (
    <ScreenScroll>
      <Card title={t("export.content")}>
        {EXPORT_KINDS.map((choice) => (
          <CardRow
            key={choice}
            icon={ICONS[choice]}
            label={t(`export.kinds.${choice}.title`)}
            hint={t(`export.kinds.${choice}.hint`)}
            isChosen={choice === kind}
            onPress={() => setKind(choice)}
          />
        ))}
      </Card>
      <RangeFields typed={typed} pageCount={document.pageCount} onChange={setTyped} />
      {range && <GapsNotice documentId={document.id} range={range} kind={kind} />}
      {!isOnline && <Notice icon="cloud-offline-outline" message={t("export.offline")} />}
      {isOnline && writing.error && (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          message={failureInOneLine(failureCodeOf(writing.error))}
        />
      )}
      <Button
        label={t(writing.isPending ? "export.working" : "export.action")}
        disabled={!range || !isOnline}
        isBusy={writing.isPending}
        onPress={start}
      />
      <AppText variant="hint" tone="secondary" isCentred>
        {t("export.free")}
      </AppText>
    </ScreenScroll>
  );
}
