/**
 * A GLOB pattern for text that holds the query in any letter case. SQLite's LIKE folds the case of
 * ASCII alone, and its full-text search misses short Chinese words.
 */
export function containsPattern(query: string): string {
  return `*${[...query.trim().normalize()].map(patternOfCharacter).join("")}*`;
}

function patternOfCharacter(character: string): string {
  if (/\s/.test(character)) return "[ \n\u00A0\u3000]";
  // Phone keyboards and documents disagree on which apostrophe they use.
  if ("'’".includes(character)) return "['’]";

  const cases = [character, character.toLowerCase(), character.toUpperCase()];
  const forms = new Set(cases.filter((form) => form.length === character.length));
  const isWildcard = "*?[".includes(character);
  return forms.size > 1 || isWildcard ? `[${[...forms].join("")}]` : character;
}
