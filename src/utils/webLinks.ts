const anyOf = (...patterns: string[]): string => `(?:${patterns.join('|')})`;

/** ASCII with no "@" or "%", so that the host a reader sees is the one that opens. */
const HOST = '[-\\w.:]*\\w';
const ASCII = "[-\\w.,:;!?'*~/#@$&+=%]";
const LAST_ASCII = '[-\\w/=]';
const KANJI_OR_KATAKANA = '[々ァ-ヺー一-鿿]';
/** Without を, which is always a particle. */
const HIRAGANA = '[ぁ-ゑん]';
const PARTICLE = '[はがでにへともやだ]|から|まで|より|って';
const PARTICLE_AFTER_WORD = `(?<!${HIRAGANA})(?:${PARTICLE})`;
/** A word may hold hiragana, as 綱引き does, but ends at a particle. */
const JAPANESE = anyOf(
  KANJI_OR_KATAKANA,
  `(?!${PARTICLE_AFTER_WORD})${HIRAGANA}`,
);
/** As in 東京 or FC東京. */
const WORD_START = `[A-Z]{0,4}${KANJI_OR_KATAKANA}`;

// Japanese runs on from an address with no space between, even after a "/".
// So a path takes it in only where the address can't have ended.
const SIGN_OF_JAPANESE = anyOf(
  `/wiki/${WORD_START}`, // /wiki/フットサル
  `${ASCII}*[?&]\\w+=${WORD_START}`, // ?q=駒沢公園
  `${ASCII}*#${WORD_START}`, // #アクセス
  `${ASCII}*/${WORD_START}${JAPANESE}*/`, // /place/駒沢公園/
);

/** Up to, but not with, a full stop or a bracket that belongs to the sentence. */
function pathOf(character: string, last: string): string {
  const bracketed = `\\(${character}*\\)`;
  return `${anyOf(character, bracketed)}*${anyOf(last, bracketed)}`;
}

const PATH = anyOf(
  `(?=${SIGN_OF_JAPANESE})` +
    pathOf(anyOf(ASCII, JAPANESE, '・'), anyOf(LAST_ASCII, JAPANESE)),
  pathOf(ASCII, LAST_ASCII),
);
const WEB_LINK = new RegExp(`(https?://${HOST}(?:(?=[/?#])${PATH})?)`);

/** Text and web addresses by turns, beginning with text. */
export const splitAtLinks = (text: string): string[] => text.split(WEB_LINK);

/** Encodes the Japanese alone, as the rest may be encoded already. */
export const toUrl = (link: string): string =>
  link.replace(/[^!-~]+/g, encodeURI);
