import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ChipRow, List, NoMatches, SearchField } from "@/components/primitives";
import { type LanguagePair, listTerms } from "@/database/glossary";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { languagePairName } from "@/i18n/formats";
import { TermRow } from "./TermRow";

interface TermListProps {
  /** The language pairs that have terms. */
  pairs: LanguagePair[];
}

const keyOf = (pair: LanguagePair): string => `${pair.sourceLang} ${pair.targetLang}`;

export function TermList({ pairs }: TermListProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [query, setQuery] = useState("");
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  const terms = useLiveQuery({
    key: ["terms", query],
    topics: ["glossary"],
    read: (database) => listTerms(database, query),
    keepsLastData: true,
  });

  const options = pairs.map((pair) => ({ value: keyOf(pair), label: languagePairName(pair) }));
  // The chosen pair may since have lost its last term.
  const pairKey = options.some(({ value }) => value === chosenKey) ? chosenKey : null;
  return (
    <>
      <SearchField label={t("glossary.search")} query={query} onChange={setQuery} />
      {pairs.length > 1 && (
        <ChipRow
          options={[{ value: null, label: t("glossary.all") }, ...options]}
          chosen={pairKey}
          onChoose={setChosenKey}
        />
      )}
      <List
        data={terms?.filter((term) => !pairKey || keyOf(term) === pairKey)}
        renderItem={({ item: term }) => (
          <TermRow term={term} onPress={() => navigate("TermEditor", { term })} />
        )}
        empty={<NoMatches />}
      />
    </>
  );
}
