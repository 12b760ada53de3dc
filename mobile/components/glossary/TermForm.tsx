import { zodResolver } from "@hookform/resolvers/zod";
import { type GlossaryEntry, glossaryEntrySchema } from "@twinleaf/core/glossary";
import { MAX_GLOSSARY_ENTRIES, MAX_TERM_LENGTH, MAX_TERM_NOTE_LENGTH } from "@twinleaf/core/limits";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Card,
  CardRow,
  FieldError,
  FormField,
  FormHeader,
  ScreenScroll,
} from "@/components/primitives";
import type { LanguagePair, StoredTerm } from "@/database/glossary";
import { deleteTerm, saveTerm } from "@/features/glossary/manageGlossary";
import { reportFailure } from "@/features/prompts";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useServices } from "@/hooks/useServices";
import { LanguagePairCard } from "./LanguagePairCard";
import { WordPicker } from "./WordPicker";

const formSchema = glossaryEntrySchema.required();

interface TermFormProps {
  term: StoredTerm;
  isNew: boolean;
  /** The sentences that the term was met in. */
  foundIn?: string;
}

export function TermForm({ term, isNew, foundIn }: TermFormProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { control, formState, handleSubmit, setError, setValue } = useForm<GlossaryEntry>({
    defaultValues: term,
    resolver: zodResolver(formSchema, {
      error: ({ path }) =>
        path?.[0] === "note"
          ? t("glossary.errors.note", { max: MAX_TERM_NOTE_LENGTH })
          : t("glossary.errors.term", { max: MAX_TERM_LENGTH }),
    }),
  });
  const [sourceLang, targetLang] = useWatch({ control, name: ["sourceLang", "targetLang"] });
  const leave = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async (entry) => {
    const problem = await saveTerm(services, { ...entry, id: term.id }, isNew);
    if (!problem) return leave();
    const message = t(`glossary.errors.${problem}`, { max: MAX_GLOSSARY_ENTRIES });
    setError(problem === "sameLanguage" ? "targetLang" : "sourceTerm", { message });
  });

  function choosePair(pair: LanguagePair): void {
    setValue("sourceLang", pair.sourceLang, { shouldDirty: true });
    setValue("targetLang", pair.targetLang, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FormHeader
        title={t(isNew ? "glossary.add" : "glossary.edit")}
        onSave={() => save().catch(reportFailure)}
      />
      <ScreenScroll>
        {foundIn && <WordPicker text={foundIn} onPick={(words) => setValue("sourceTerm", words)} />}
        <FormField
          control={control}
          name="sourceTerm"
          label={t("glossary.sourceTerm")}
          autoFocus={isNew && !foundIn}
          autoCapitalize="none"
        />
        <FormField
          control={control}
          name="targetTerm"
          label={t("glossary.targetTerm")}
          autoCapitalize="none"
        />
        <FieldError message={formState.errors.targetLang?.message} />
        <LanguagePairCard pair={{ sourceLang, targetLang }} onChange={choosePair} />
        <FormField control={control} name="note" label={t("glossary.note")} multiline />
        {!isNew && (
          <Card>
            <CardRow
              isDestructive
              icon="trash-outline"
              label={t("glossary.delete")}
              onPress={() => deleteTerm(services, term).then(leave, reportFailure)}
            />
          </Card>
        )}
      </ScreenScroll>
    </>
  );
}
