import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LanguageRow } from "@/components/pickers/languagePickers";
import { Card } from "@/components/primitives";
import type { LanguagePair } from "@/database/glossary";

interface LanguagePairCardProps {
  title?: string;
  pair: LanguagePair;
  onChange: (pair: LanguagePair) => void;
}

export function LanguagePairCard({ title, pair, onChange }: LanguagePairCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={title}>
      <LanguageRow
        icon="text-outline"
        label={t("languages.source")}
        chosen={pair.sourceLang}
        onChoose={(sourceLang) => onChange({ ...pair, sourceLang })}
      />
      <LanguageRow
        icon="language-outline"
        label={t("languages.target")}
        chosen={pair.targetLang}
        onChoose={(targetLang) => onChange({ ...pair, targetLang })}
      />
    </Card>
  );
}
