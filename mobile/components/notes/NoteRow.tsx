import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText, Icon, IconButton, ListRow, ReadingText } from "@/components/primitives";
import type { TitledNote } from "@/database/notes";
import { deleteNote } from "@/features/notes/manageNotes";
import { reportFailure } from "@/features/prompts";
import { useServices } from "@/hooks/useServices";
import { joinWithDots } from "@/i18n/formats";
import { radius, space, themedStyles } from "@/theme";

const DELETING_SWIPE = 96;

interface NoteRowProps {
  note: TitledNote;
}

export const NoteRow = memo(function NoteRow({ note }: NoteRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const { navigate } = useNavigation();
  const { documentId, pageIndex, blockId, sourceExcerpt, translationExcerpt, comment } = note;

  function remove(): void {
    services.system.tick();
    deleteNote(services, note).catch(reportFailure);
  }

  const bin = (): ReactElement => (
    <View style={styles.bin}>
      <Icon name="trash-outline" tone="background" />
    </View>
  );
  const editButton = (
    <IconButton
      name="create-outline"
      size={20}
      tone="secondary"
      label={t("notes.edit")}
      onPress={() => navigate("NoteEditor", { note, isNew: false })}
    />
  );

  return (
    <Swipeable
      renderRightActions={bin}
      rightThreshold={DELETING_SWIPE}
      onSwipeableWillOpen={remove}
    >
      <ListRow
        onPress={() => navigate("Reader", { documentId, place: { pageIndex, blockId } })}
        trailing={editButton}
      >
        {sourceExcerpt !== "" && (
          <ReadingText text={sourceExcerpt} variant="excerpt" numberOfLines={3} />
        )}
        {translationExcerpt !== "" && (
          <ReadingText
            text={translationExcerpt}
            variant="excerpt"
            tone="secondary"
            numberOfLines={3}
          />
        )}
        {comment !== "" && (
          <View style={styles.comment}>
            <AppText variant="hint" numberOfLines={3}>
              {comment}
            </AppText>
          </View>
        )}
        <AppText variant="caption" tone="secondary" numberOfLines={1} style={styles.origin}>
          {joinWithDots(t("common.page", { page: pageIndex + 1 }), note.documentTitle)}
        </AppText>
      </ListRow>
    </Swipeable>
  );
});

const useStyles = themedStyles((colors) => ({
  bin: {
    width: DELETING_SWIPE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.danger,
  },
  comment: {
    marginTop: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.accentWash,
  },
  origin: { marginTop: space.xs },
}));
