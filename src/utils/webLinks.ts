// ASCII only, since Japanese runs on from an address with no space between.
const CHARACTER = "[-\\w.,:;!?'*~/#@$&+=%]";
const BRACKETED = `\\(${CHARACTER}*\\)`;
/** Not a full stop or a bracket that belongs to the sentence. */
const ENDING = `[-\\w/=]|${BRACKETED}`;
const WEB_LINK = new RegExp(
  `(https?://(?:${CHARACTER}|${BRACKETED})*(?:${ENDING}))`,
);

/** Text and web addresses by turns, beginning with text. */
export const splitAtLinks = (text: string): string[] => text.split(WEB_LINK);
