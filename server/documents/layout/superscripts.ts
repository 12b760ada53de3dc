const PLAIN = "0123456789+-−–=()";
const RAISED = "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾";
const LOWERED = "₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎";
const PLAIN_LETTERS = "abcdefghijklmnoprstuvwxyzT";
const RAISED_LETTERS = "ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᵀ";

function swap(text: string, from: string, to: string): string {
  return [...text].map((character) => to[from.indexOf(character)] ?? character).join("");
}

/** Raised words, such as the "th" of "4th", stay plain, since engines know them that way. */
export function toSuperscript(text: string): string {
  return /\p{L}{2}/u.test(text) ? text : swap(text, PLAIN + PLAIN_LETTERS, RAISED + RAISED_LETTERS);
}

export function toSubscript(text: string): string {
  return /\p{L}/u.test(text) ? text : swap(text, PLAIN, LOWERED);
}

export function fromSuperscript(text: string): string {
  return swap(text, RAISED, PLAIN);
}

export function startsWithSuperscript(text: string): boolean {
  return /^⁽?[⁰¹²³⁴-⁹]/.test(text);
}
