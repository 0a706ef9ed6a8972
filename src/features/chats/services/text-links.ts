import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js';

interface TextSegment {
  text: string;
  url?: string;
}

interface LinkMatch {
  start: number;
  end: number;
  url: string;
}

// A link ends before trailing punctuation, and keeps a closing parenthesis only if it has the opening one.
const WEB_ADDRESS_PATTERN =
  /\b(?:https?:\/\/|www\.)(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?"'”’]|\([^\s<>()]*\))/gi;
const EMAIL_PATTERN = /[\w.+-]{1,64}@[a-z\d-]+(?:\.[a-z\d-]+)*\.[a-z]{2,}/gi;
const POSSIBLE_PHONE_NUMBER_PATTERN = /(?:\d[\s().-]{0,2}){7}/;

function findMatches(text: string, pattern: RegExp, getUrl: (matchedText: string) => string): LinkMatch[] {
  return [...text.matchAll(pattern)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
    url: getUrl(match[0]),
  }));
}

function findPhoneNumbers(text: string, regionCode: string): LinkMatch[] {
  if (!POSSIBLE_PHONE_NUMBER_PATTERN.test(text)) return [];
  const defaultCountry = isSupportedCountry(regionCode) ? regionCode : undefined;
  return findPhoneNumbersInText(text, { defaultCountry }).map(({ startsAt, endsAt, number }) => ({
    start: startsAt,
    end: endsAt,
    url: `tel:${number.number}`,
  }));
}

/** Splits `text` into plain segments and web, e-mail and phone links. National numbers are read as in `regionCode`. */
export function splitTextIntoLinks(text: string, regionCode: string): TextSegment[] {
  const matches = [
    ...findMatches(text, WEB_ADDRESS_PATTERN, (address) => (/^www/i.test(address) ? `https://${address}` : address)),
    ...findMatches(text, EMAIL_PATTERN, (address) => `mailto:${address}`),
    ...findPhoneNumbers(text, regionCode),
  ].sort((first, second) => first.start - second.start);

  const segments: TextSegment[] = [];
  let index = 0;
  for (const { start, end, url } of matches) {
    if (start < index) continue;
    segments.push({ text: text.slice(index, start) }, { text: text.slice(start, end), url });
    index = end;
  }
  return [...segments, { text: text.slice(index) }].filter((segment) => segment.text !== '');
}
