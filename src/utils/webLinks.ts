import {LinkifyIt, REBuilder} from 'linkify-it';

/** The host is ASCII with no "@" or "%", so that the one a reader sees is the one that opens. */
const CANDIDATE =
  /https?:\/\/[-\w.:]{1,255}(?:[/?#][!-~\p{L}\p{M}・]{0,2000})?/gu;

class WithMiddleDots extends REBuilder {
  override get_path_extra(): RegExp {
    return /・(?=[^・])|/;
  }
}

const linkify = new LinkifyIt({rebuilder: new WithMiddleDots()});

const JAPANESE = /[々ぁ-んァ-ヺー一-鿿][々ぁ-んァ-ー一-鿿\dA-Z]*/g;
/** Where a name can begin in an address, as in /東京, ?q=東京 or /FC東京. */
const NAME_START = /(?:[-/#+_(]|\w=)[A-Z]{0,4}$/;
const DATE_UNIT = /^\d[年月日]/;
/** The address goes on with a folder, a file type or a parameter. */
const ADDRESS_GOES_ON = /^(?:\/\D|\/$|\.[a-z]|&\w)/;
/** を is always a particle; the others only after a word, unlike the も of 子ども. */
const PARTICLE = /を|(?<![ぁ-ん])(?:[はがでにへともやだ]|から|まで|より|って)/;
/** Names that only seem to hold a particle: 緑が丘, 霞が関, 友だち, クラブだより, はじめに. */
const LOOKALIKE = /が[丘岡浜]|霞が関|友だち|だより|はじめに?/g;
/** Pages have titles that hold a particle, such as 申込はこちら. Their endings tell them from sentences. */
const PAGE_TITLE =
  /^[^を]+(?:こちら|[方様ま]へ|とは|について|お知らせ|のお願い|合わ?せ|込み|流れ|まとめ)$/;
const SET_PHRASE = /よろしく|どうぞ|ます|ください/;

/** Japanese runs on from an address with no space between. This cuts it off. */
function withoutSentence(address: string): string {
  for (const {0: words, index} of address.matchAll(JAPANESE)) {
    const before = address.slice(0, index);
    const after = address.slice(index + words.length);
    if (
      !NAME_START.test(before.slice(-6)) &&
      !DATE_UNIT.test(address.slice(index - 1))
    ) {
      return before;
    }
    if (ADDRESS_GOES_ON.test(after) && !words.includes('を')) {
      continue;
    }
    const sentenceAt = words
      .replace(LOOKALIKE, ({length}) => '_'.repeat(length))
      .search(PARTICLE);
    const runsOn =
      sentenceAt === 0 || (sentenceAt > 0 && !PAGE_TITLE.test(words));
    const name = runsOn ? words.slice(0, sentenceAt) : words;
    const afterHost = before.split('/').length === 4 && before.endsWith('/');
    if (SET_PHRASE.test(name) || (afterHost && runsOn)) {
      return before;
    }
    if (runsOn) {
      return before + name;
    }
  }
  return address;
}

/** Alternating text and web addresses, beginning with text. */
export function splitAtLinks(text: string): string[] {
  const parts: string[] = [];
  // linkify-it's own search misses an address that follows a Japanese word.
  const candidates = new RegExp(CANDIDATE);
  let end = 0;
  for (
    let found = candidates.exec(text);
    found;
    found = candidates.exec(text)
  ) {
    const link = linkify.matchAtStart(withoutSentence(found[0]))?.raw;
    if (link) {
      parts.push(text.slice(end, found.index), link);
      end = candidates.lastIndex = found.index + link.length;
    }
  }
  return [...parts, text.slice(end)];
}

export const hasLink = (text: string): boolean => splitAtLinks(text).length > 1;

/** Encodes the Japanese alone, as the rest may be encoded already. */
export const toUrl = (link: string): string =>
  link.replace(/[^!-~]+/g, encodeURI);
