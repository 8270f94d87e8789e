import { KIND_ABBREVIATIONS, KINDS_LIKE_INITIALS, TITLE_ABBREVIATIONS } from './abbreviations.ts';
import { capitalised, hasCyrillic, isCapitals, isSmall, romanValue, wordSet } from './letters.ts';
import type { LocalUsage } from './local-usage.ts';
import {
  isPlaceNoun,
  LANDSCAPE_NOUNS,
  LINKING_WORDS,
  looksDefinite,
  looksLikeAcronym,
  looksLikeAdjective,
  looksLikeSurname,
  MONTHS,
  STOP_NOTES,
  TITLES,
} from './word-classes.ts';
import { isDotted, shortFormOf, mapWords, wordsOf, type Word } from './words.ts';

/** Like "ул.", these only introduce the name proper: "село Бистрица", "към Центъра". */
const INTRODUCERS = wordSet('село гара метростанция площад към за от');

/** True of "ул.", of both halves of "ж.к.", and of "с." where it is not someone's initial. */
function isKindAbbreviation(words: Word[], at: number): boolean {
  const [previous, word, next] = [words[at - 1], words[at], words[at + 1]];
  if (!word) return false;
  const short = shortFormOf(word);
  if (next && word.after === '.' && KIND_ABBREVIATIONS.has(short + shortFormOf(next))) return true;
  if (previous?.after === '.' && KIND_ABBREVIATIONS.has(shortFormOf(previous) + short)) return true;
  if (!KIND_ABBREVIATIONS.has(short)) return false;
  if (!KINDS_LIKE_INITIALS.includes(short)) return true;
  const followsName = previous && (isDotted(previous) || isTitle(previous));
  return !!next && !followsName && !isDotted(next) && !/[ое]в$/.test(next.small);
}

const isTitle = (word: Word) =>
  TITLES.has(word.small) ||
  TITLE_ABBREVIATIONS.has(word.small) ||
  TITLE_ABBREVIATIONS.has(`${word.small}.`);

function isAcronym(word: Word, usage: LocalUsage): boolean {
  if (isDotted(word) || isTitle(word) || LINKING_WORDS.has(word.small)) return false;
  if (isPlaceNoun(word.small)) return false;
  const votes = usage.asAcronym(word.small);
  if (votes !== 0) return votes > 0 && word.small.length <= 7;
  return looksLikeAcronym(word.small);
}

/** Bulgarian capitalises the first word of a name, and after it only names within the name. */
function isSmallInside(word: Word, previous: Word, usage: LocalUsage): boolean {
  const { small } = word;
  if (STOP_NOTES.has(small)) return true;
  if (word.before !== ' ' && word.before !== '-') return false;
  if (LINKING_WORDS.has(small)) return true;
  if (LANDSCAPE_NOUNS.has(small) && !isPlaceNoun(previous.small)) return true;
  if (isTitle(previous)) return false;

  const isCommonNoun = isPlaceNoun(small) || LANDSCAPE_NOUNS.has(small);
  if (previous.small === 'по' || (isCommonNoun && looksLikeAdjective(previous.small))) return true;
  const localVotes = usage.smallAfter(previous.small, small);
  if (localVotes !== 0) return localVotes > 0;

  if (/^\d/.test(previous.small)) return previous.small.includes('-') || MONTHS.has(small);
  if (isPlaceNoun(previous.small)) return isCommonNoun && !looksDefinite(small);
  if (isCommonNoun) return true;
  if (LINKING_WORDS.has(previous.small) && looksDefinite(small)) return true;
  const wordVotes = usage.smallInside(small);
  if (wordVotes !== 0) return wordVotes > 0;
  return looksLikeAdjective(previous.small) && !looksLikeSurname(small);
}

function recased(words: Word[], at: number, word: Word, usage: LocalUsage): string {
  const { text, small } = word;
  const previous = words[at - 1];
  if (/\d/.test(text)) return text.includes('-') ? small : text;
  if (romanValue(text)) return text;
  if (!hasCyrillic(text)) return text.length <= 4 ? text : capitalised(small);
  // A letter alone is an initial or a section, as in "Левски В", unless it links two words.
  const isLink = LINKING_WORDS.has(small) && word.after === ' ' && word.before === ' ';
  if (text.length === 1 && !isLink) return text;
  if (isAcronym(word, usage)) return text;
  if (!previous) return INTRODUCERS.has(small) && words.length > 1 ? small : capitalised(small);
  const startsName = at === 1 && INTRODUCERS.has(previous.small) && !isLink;
  if (startsName || isKindAbbreviation(words, at - 1)) return capitalised(small);
  return isSmallInside(word, previous, usage) ? small : capitalised(small);
}

function isMostlyCapitals(name: string): boolean {
  const long = wordsOf(name).filter((word) => word.text.length > 3 && !STOP_NOTES.has(word.small));
  return long.every((word) => word.text === word.text.toUpperCase());
}

/** Words that the feed already wrote with small letters are trusted, and so are acronyms among them. */
export function inBulgarianCase(name: string, usage: LocalUsage): string {
  const isShouted = isMostlyCapitals(name);
  return mapWords(name, (word, at, words) => {
    if (isKindAbbreviation(words, at)) return word.small;
    if (word.before === '. ' && isKindAbbreviation(words, at - 1) && isSmall(word.text)) {
      return LINKING_WORDS.has(word.small) ? word.text : capitalised(word.text);
    }
    if (!isCapitals(word.text)) return word.text;
    const isSurelyWord =
      isDotted(word) ||
      /\d/.test(word.text) ||
      isTitle(word) ||
      isPlaceNoun(word.small) ||
      LINKING_WORDS.has(word.small) ||
      usage.asAcronym(word.small) < 0;
    return isShouted || isSurelyWord ? recased(words, at, word, usage) : word.text;
  });
}
