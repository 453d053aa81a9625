// Reads dates as people write them. `dateStyle` is the locale's { order, monthNames }.

export const DIGITS_IN = { year: 4, month: 2, day: 2 };

const YEAR_FIRST = ["year", "month", "day"];
const ENGLISH_MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );
// Arabic, Persian and Thai number pads. Each block keeps the digit's value in its last four bits.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59]/g;
const TIME_OF_DAY = /[T\s]\d{1,2}:\d\d.*$/;
const LATIN_WORD = /[a-z\u00df-\u00ff]+/gi;

export const plainDigits = (text) =>
  text.normalize("NFKC").replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) & 0xf));

const bareLetters = (word) =>
  word
    .toLowerCase()
    .normalize("NFD")
    .replace(/[^a-z]/g, "");

/** The month that a name or abbreviation stands for, 1 to 12, or 0. */
export function monthNamed(word, monthNames) {
  const letters = bareLetters(word).replace(/^(mrz|maerz)$/, "mar");
  if (letters.length < 3) return 0;
  for (const names of [monthNames.map(bareLetters), ENGLISH_MONTHS]) {
    const matches = names.filter((name) => name.startsWith(letters));
    if (matches.length === 1) return names.indexOf(matches[0]) + 1;
  }
  return 0;
}

function inOrder(order, numbers) {
  const parts = Object.fromEntries(order.map((part, index) => [part, numbers[index]]));
  return order.every((part) => parts[part].length <= DIGITS_IN[part]) ? parts : null;
}

function splitEightDigits(digits, order) {
  // No date fits both readings: with the year last, its "19" or "20" would be the month here.
  const fitsYearFirst = /^(19|20)\d\d(0[1-9]|1[0-2])([0-2]\d|3[01])$/.test(digits);
  return fitsYearFirst || order[0] === "year"
    ? inOrder(YEAR_FIRST, digits.match(/(....)(..)(..)/).slice(1))
    : inOrder(order, digits.match(/(..)(..)(....)/).slice(1));
}

/** The { year, month, day } texts of a whole date, not yet validated, or null if it is not one. */
export function splitWholeDate(text, { order, monthNames }) {
  const plain = plainDigits(text).replace(TIME_OF_DAY, "");
  const numbers = plain.match(/\d+/g) ?? [];
  const startsWithYear = numbers[0]?.length === 4 || /[年년]/.test(plain);

  if (numbers.length === 1 && numbers[0].length === 8) return splitEightDigits(numbers[0], order);
  if (numbers.length === 3) return inOrder(startsWithYear ? YEAR_FIRST : order, numbers);
  if (numbers.length !== 2) return null;

  // The last name wins, since a weekday comes first and "mar." is also a Tuesday.
  const words = plain.match(LATIN_WORD) ?? [];
  const month = words
    .map((word) => monthNamed(word, monthNames))
    .filter(Boolean)
    .pop();
  if (!month) return null;
  const [year, day] = startsWithYear ? numbers : numbers.reverse();
  return inOrder(YEAR_FIRST, [year, String(month), day]);
}
