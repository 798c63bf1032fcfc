// Latin letters whose stroke or ligature has no Unicode decomposition.
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: "ae",
  đ: "d",
  ð: "d",
  ħ: "h",
  ł: "l",
  ø: "o",
  œ: "oe",
  ς: "σ",
};

// Diacritics of Latin, Greek and Cyrillic, and the optional vowel points of Hebrew and Arabic. Marks that form
// different letters (Devanagari vowel signs, kana voicing) are kept.
const ACCENT_PATTERN =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u1ab0-\u1aff\u1dc0-\u1dff]/g;

/** Removes case and accents. SQLite folds ASCII only, so stored text and queries are both folded here. */
export function foldSearchText(text: string): string {
  // The round trip through upper case maps "ß" to "ss" and "ı" to "i".
  const lowerCaseText = text.normalize("NFKD").toUpperCase().toLowerCase();
  return lowerCaseText
    .replace(ACCENT_PATTERN, "")
    .replace(/[æđðħłøœς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
