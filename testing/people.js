const CREATED = "2025-01-01T12:00:00.000Z";

/** A stored person. The id is the lower-case name unless one is given. */
export const person = (name, birthDate, more) => ({
  id: name.toLowerCase(),
  name,
  birthDate,
  photoPath: null,
  notes: "",
  remindersOn: true,
  manualOrder: 0,
  createdAt: CREATED,
  updatedAt: CREATED,
  deletedAt: null,
  ...more,
});

export const MIA = person("Mia", "2018-05-10");

/** Repeatable random whole numbers: next(n) is in 0 to n - 1. */
export function seededRandom(seed) {
  let state = seed;
  return (limit) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
}

const GIVEN =
  "Mia Noah Zoé Íñigo Hana Jörg Ada Luis Émile Søren Yuki Omar 민수 さくら Wei Rosa".split(" ");
const FAMILY = "Berg Okafor Tanaka Müller García Kim Dubois Chen Novak Lind Rossi Walsh".split(" ");

export const randomBirthDate = (next) =>
  new Date(Date.UTC(1930, 0, 1 + next(34_000))).toISOString().slice(0, 10);

export function family(size, seed = 1) {
  const next = seededRandom(seed);
  return Array.from({ length: size }, (_, index) =>
    person(`${GIVEN[next(GIVEN.length)]} ${FAMILY[next(FAMILY.length)]}`, randomBirthDate(next), {
      id: `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`,
      manualOrder: index,
    }),
  );
}

/** Storage entries for records, given as { people, reminderSettings, listPrefs }. */
export const storageEntries = (records) =>
  Object.entries(records).map(([name, data]) => [
    `birthdays/${name}`,
    JSON.stringify({ version: 1, data }),
  ]);
