/** ASCII with no "@" or "%", so that the host a reader sees is the one that opens. */
const HOST = '[-\\w.:]*\\w';
const ASCII = "[-\\w.,:;!?'*~/#@$&+=%]";
const KANJI_OR_KATAKANA = '[々ァ-ヺー一-鿿]';
const HIRAGANA = '[ぁ-ゑん]';
const PARTICLE = '[はがでにへともやだ]|から|まで|より|って';
/** Hiragana, as in 綱引き, unless it begins with a particle. を is always one. */
const JAPANESE = `${KANJI_OR_KATAKANA}|(?!(?<!${HIRAGANA})(?:${PARTICLE}))${HIRAGANA}`;

/** Up to, but not with, a full stop or a bracket that belongs to the sentence. */
function tail(character: string, last: string): string {
  const bracketed = `\\((?:${character})*\\)`;
  return `(?:${character}|${bracketed})*(?:${last}|${bracketed})`;
}

// Japanese runs on from an address with no space between. So it counts only where
// a word starts a value or an inner segment, as in /wiki/フットサル or ?q=FC東京.
const JAPANESE_PATH =
  `(?=[/?]${ASCII}*[/=#][A-Z]{0,4}${KANJI_OR_KATAKANA})` +
  tail(`${ASCII}|・|${JAPANESE}`, `[-\\w/=]|${JAPANESE}`);
const ASCII_PATH = `(?=[/?#])${tail(ASCII, '[-\\w/=]')}`;
const WEB_LINK = new RegExp(
  `(https?://${HOST}(?:${JAPANESE_PATH}|${ASCII_PATH})?)`,
);

/** Text and web addresses by turns, beginning with text. */
export const splitAtLinks = (text: string): string[] => text.split(WEB_LINK);

/** Encodes the Japanese alone, as the rest may be encoded already. */
export const toUrl = (link: string): string =>
  link.replace(/[^!-~]+/g, encodeURI);
