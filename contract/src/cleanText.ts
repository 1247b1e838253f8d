const LINE_BREAK = /\r\n|[\n\v\f\r\x85\p{Zl}\p{Zp}]/gu;

// Group 1 is where an invisible character does a job, and so stays: a tab or
// line feed, the tags of a flag like Scotland's, a joiner inside an emoji or a
// Persian or Indic word, and the variation selector of an emoji or a kanji.
// No property marks the two other blanks, U+2800 and U+FFFC.
const INVISIBLE =
  /([\t\n]|\u{1f3f4}[\u{e0030}-\u{e007a}]{3,5}\u{e007f}|[\p{Extended_Pictographic}\p{Emoji_Modifier}]\ufe0f?\u200d(?=\p{Extended_Pictographic})|[\p{Script=Arabic}\p{Diacritic}]\p{Join_Control}(?=\p{Lo})|[\p{Emoji}\p{Ideographic}]\p{Variation_Selector})|[\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\ufffc]/gu;

/** No script needs more than six marks on one letter. Burmese uses the most. */
const MARKS_PAST_SIX =
  /([\p{M}\p{Grapheme_Extend}]{6})[\p{M}\p{Grapheme_Extend}]+/gu;

const strip = (value: string): string =>
  value.replace(INVISIBLE, '$1').replace(MARKS_PAST_SIX, '$1');

/** Normalised and trimmed, without invisible characters or towers of accents. */
export function cleanText(value: string, form: 'NFC' | 'NFKC'): string {
  // Normalising a run of marks takes quadratic time, so the runs are cut first.
  const stripped = strip(value.replace(LINE_BREAK, '\n'));
  // It can also split one mark in two, so they are cut again.
  return strip(stripped.normalize(form)).trim();
}
