/**
 * A GLOB pattern for text that holds the query in any letter case. SQLite's LIKE folds the case of
 * ASCII alone, and its full-text search misses short Chinese words.
 */
export function containsPattern(query: string): string {
  return patternOf(formsOfQuery(query));
}

/**
 * The same as several patterns, one for each form of the first letter. They are quicker over much
 * text, since SQLite can skip ahead to a plain letter but not to a set of them.
 */
export function quickPatterns(query: string): string[] {
  const [first, ...rest] = formsOfQuery(query);
  return first ? first.map((form) => patternOf([[form], ...rest])) : ["*"];
}

function formsOfQuery(query: string): string[][] {
  return [...query.trim().normalize()].map(formsOf);
}

function formsOf(character: string): string[] {
  if (/\s/.test(character)) return [..." \n\u00A0\u3000"];
  // Phone keyboards and documents disagree on which apostrophe they use.
  if ("'’".includes(character)) return [..."'’"];
  const cases = [character, character.toLowerCase(), character.toUpperCase()];
  return [...new Set(cases)].filter((form) => form.length === character.length);
}

function patternOf(characters: string[][]): string {
  const parts = characters.map((forms) => {
    const isPlain = forms.length === 1 && !"*?[".includes(forms[0]);
    return isPlain ? forms[0] : `[${forms.join("")}]`;
  });
  return `*${parts.join("")}*`;
}
