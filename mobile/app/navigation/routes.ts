import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Place } from "@/database/documents";
import type { LanguagePair, StoredTerm } from "@/database/glossary";
import type { Note } from "@/database/notes";

export type TabRoutes = {
  Bookshelf: undefined;
  Notes: undefined;
  Glossary: undefined;
  Plans: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  /** With no place, it opens where the reader left off. */
  Reader: { documentId: string; place?: Place };
  Contents: { documentId: string };
  Find: { documentId: string };
  Details: { documentId: string };
  Export: { documentId: string };
  NoteEditor: { note: Note; isNew: boolean };
  /** With no term, it adds one. The other two say where the new term was met. */
  TermEditor: { term?: StoredTerm; documentId?: string; foundIn?: string };
  GlossaryImport: { fileUri: string; pair: LanguagePair };
  OutOfUnits: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

// This is how React Navigation learns the routes for `useNavigation`.
/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
