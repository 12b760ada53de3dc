import { expect, test } from "vitest";
import { SAMPLE_SENTENCES } from "../translation/checkModels";
import { detectLanguage } from "./detectLanguage";

test.each(Object.entries(SAMPLE_SENTENCES))("%s is told from one sentence", (language, text) => {
  expect(detectLanguage(text)).toBe(language);
});

test.each(["", "  12 · 34  ", "Anna Lindqvist"])("%j has no language", (text) => {
  expect(detectLanguage(text)).toBeNull();
});

test.each([
  ["Italian", "La biblioteca apre il lunedì e gli studenti della città vengono per leggere."],
  ["Dutch", "De bibliotheek is op maandag open en de studenten komen er om te lezen."],
  ["Catalan", "La biblioteca obre el dilluns i els estudiants hi van amb els seus llibres."],
  ["Swedish", "Biblioteket öppnar på måndag och studenterna kommer dit för att läsa."],
  ["Polish", "Biblioteka jest otwarta w poniedziałek i studenci przychodzą do niej czytać."],
  ["Turkish", "Kütüphane pazartesi açılıyor ve öğrenciler de okumak için geliyor."],
  ["Vietnamese", "Thư viện mở cửa vào thứ Hai và sinh viên đến đó để đọc sách do trường cấp."],
  ["Ukrainian", "Бібліотека відчиняється в понеділок, і студенти приходять читати."],
  ["Persian", "کتابخانه دوشنبه باز می‌شود و دانشجویان برای خواندن کتاب می‌آیند."],
  ["Greek", "Η βιβλιοθήκη (the library) ανοίγει τη Δευτέρα και οι φοιτητές έρχονται."],
])("%s is not taken for one of ours", (_name, text) => {
  expect(detectLanguage(text)).toBeNull();
});
