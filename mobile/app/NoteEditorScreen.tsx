import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  AppText,
  Card,
  CardRow,
  FieldError,
  FormField,
  FormHeader,
  Screen,
  ScreenScroll,
} from "@/components/primitives";
import { deleteNote, saveNote } from "@/features/notes/manageNotes";
import { reportFailure } from "@/features/prompts";
import { useDocument } from "@/hooks/useDocument";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useServices } from "@/hooks/useServices";
import { joinWithDots } from "@/i18n/formats";
import type { ScreenProps } from "./navigation/routes";

export function NoteEditorScreen({ route }: ScreenProps<"NoteEditor">): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { note, isNew } = route.params;
  const document = useDocument(note.documentId);
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: note });
  const leave = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async (typed) => {
    const texts = {
      sourceExcerpt: typed.sourceExcerpt.trim(),
      translationExcerpt: typed.translationExcerpt.trim(),
      comment: typed.comment.trim(),
    };
    if (!Object.values(texts).some(Boolean))
      return setError("root", { message: t("notes.textNeeded") });
    await saveNote(services, { ...note, ...texts });
    leave();
  });

  return (
    <Screen>
      <FormHeader
        title={t(isNew ? "notes.new" : "notes.edit")}
        onSave={() => save().catch(reportFailure)}
      />
      <ScreenScroll>
        <AppText variant="hint" tone="secondary" numberOfLines={2}>
          {joinWithDots(t("common.page", { page: note.pageIndex + 1 }), document?.title ?? null)}
        </AppText>
        <FieldError message={formState.errors.root?.message} />
        <FormField control={control} name="sourceExcerpt" label={t("notes.source")} multiline />
        <FormField
          control={control}
          name="translationExcerpt"
          label={t("notes.translation")}
          multiline
        />
        <FormField control={control} name="comment" label={t("notes.comment")} multiline />
        {!isNew && (
          <Card>
            <CardRow
              isDestructive
              icon="trash-outline"
              label={t("notes.delete")}
              onPress={() => deleteNote(services, note).then(leave, reportFailure)}
            />
          </Card>
        )}
      </ScreenScroll>
    </Screen>
  );
}
