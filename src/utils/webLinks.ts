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
/** The address goes on with a folder, a file type, a parameter or Wikipedia's _(映画). */
const ADDRESS_GOES_ON =
  /^(?:\/\D|\/$|(?:[-_(][^/.]{0,40})?\.[a-z]|&\w|\?\w+=|_\()/;
/** A request only seems to go on as an address: を見て申込書.pdf, を確認し参加/不参加. */
const REQUEST = /^[^を]*を[^!-~]*(?:[てで]|\/[ァ-鿿])/;
/** No address ends here, so a name follows even if it begins like a particle: /wiki/にかほ市. */
const NAME_DUE = /(?:\/(?:wiki|maps\/\w+)\/|[?&](?:q|query)=)$/;
/** The first three always begin a sentence; the others only after a word, unlike the も of 子ども. */
const PARTICLE =
  /を|です|に集合|(?<![ぁ-ん])(?:[はがでにへともやだ]|から|まで|より|って)/g;
/** Names that only seem to hold a particle: 緑が丘, 霞が関, 友だち, クラブだより, はじめに. */
const LOOKALIKE = /が[丘岡浜谷崎]|が池(?!袋)|霞が関|友だち|だより|はじめに?/g;
/** Pages have titles that hold a particle, such as 申込はこちら. Their endings tell them from sentences. */
const PAGE_TITLE =
  /^[^を]+(?:こちら|[方様ま]へ|とは|について|お知らせ|のお願い|合わ?せ|込み|流れ|まとめ)$/;
/** Two nouns and nothing more are a title too, as in 文化とスポーツ, unlike と同じ. */
const NOUN_PAIR =
  /^[^ぁ-ん]+[とや](?!同|一緒|比|違|似|思|言)[^ぁ-ん]+(?:の[^ぁ-ん]+[いきしみり]?)?$/;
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
    if (
      ADDRESS_GOES_ON.test(after) &&
      !REQUEST.test(words + after.slice(0, 2))
    ) {
      continue;
    }
    const from = NAME_DUE.test(before.slice(-20)) ? 1 : 0;
    const particles = words
      .replace(LOOKALIKE, ({length}) => '_'.repeat(length))
      .matchAll(PARTICLE);
    const sentenceAt = [...particles].find(found => found.index >= from)?.index;
    const isTitle = PAGE_TITLE.test(words) || NOUN_PAIR.test(words);
    const runsOn = sentenceAt === 0 || (sentenceAt !== undefined && !isTitle);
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

/** All that stands before a map's coordinates is a place, as in /maps/place/〒154-0013+駒沢公園１/@35.6. */
const MAP_PLACE = /\/maps\/(?:[^\s\p{C}/:]{1,200}\/){2,10}@\d/gu;

/** The text with its map places blanked, at the same length. */
const withPlainPlaces = (text: string): string =>
  text.replace(MAP_PLACE, place => place.replace(/[^!-~]/g, '_'));

/** Alternating text and web addresses, beginning with text. */
export function splitAtLinks(text: string): string[] {
  const parts: string[] = [];
  // linkify-it's own search misses an address that follows a Japanese word.
  const candidates = new RegExp(CANDIDATE);
  const plain = withPlainPlaces(text);
  let end = 0;
  for (
    let found = candidates.exec(plain);
    found;
    found = candidates.exec(plain)
  ) {
    const link = linkify.matchAtStart(withoutSentence(found[0]))?.raw;
    if (link) {
      parts.push(text.slice(end, found.index));
      end = candidates.lastIndex = found.index + link.length;
      parts.push(text.slice(found.index, end));
    }
  }
  return [...parts, text.slice(end)];
}

export const hasLink = (text: string): boolean => splitAtLinks(text).length > 1;

/** Encodes the Japanese alone, as the rest may be encoded already. */
export const toUrl = (link: string): string =>
  link.replace(/[^!-~]+/g, encodeURI);
