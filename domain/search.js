const PLAIN_LETTERS = {
  ß: "ss",
  ø: "o",
  æ: "ae",
  œ: "oe",
  đ: "d",
  ð: "d",
  ł: "l",
  ı: "i",
  ς: "σ",
  "’": "'",
  "‘": "'",
  "\u2010": "-",
  "–": "-",
};

// Hangul is compared as the keys that type it, because while a syllable is half typed its last
// consonant may still move to the next one.
const FIRST_FINAL = 0x11a8;
const FINAL_KEYS =
  "ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ".split(
    " ",
  );
const VOWEL_KEYS = {
  ㅘ: "ㅗㅏ",
  ㅙ: "ㅗㅐ",
  ㅚ: "ㅗㅣ",
  ㅝ: "ㅜㅓ",
  ㅞ: "ㅜㅔ",
  ㅟ: "ㅜㅣ",
  ㅢ: "ㅡㅣ",
};

const REPLACEMENTS = Object.fromEntries(
  [
    ...Object.entries({ ...PLAIN_LETTERS, ...VOWEL_KEYS }),
    ...FINAL_KEYS.map((keys, index) => [String.fromCharCode(FIRST_FINAL + index), keys]),
  ].map((pair) => pair.map((text) => text.normalize("NFKD"))),
);

/** Text with case, accents, width and spacing evened out. */
const foldForSearch = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    // Voiced kana are letters of their own, so they are put back together.
    .replace(/.[\u3099\u309a]/g, (kana) => kana.normalize("NFC"))
    .replace(/[^ -~]/g, (character) => REPLACEMENTS[character] ?? character)
    .replace(/\s+/g, " ")
    .trim();

const foldedNames = new WeakMap();

function foldedName(person) {
  if (!foldedNames.has(person)) foldedNames.set(person, foldForSearch(person.name));
  return foldedNames.get(person);
}

export function searchPeople(people, searchText) {
  const wanted = foldForSearch(searchText);
  return wanted ? people.filter((person) => foldedName(person).includes(wanted)) : people;
}

/** Someone else with this name and birth date, preferring one who is not deleted. */
export function findNamesake(people, { id, name, birthDate }) {
  const wanted = foldForSearch(name);
  const namesakes = people.filter(
    (person) => person.birthDate === birthDate && person.id !== id && foldedName(person) === wanted,
  );
  return namesakes.find((person) => !person.deletedAt) ?? namesakes[0];
}
