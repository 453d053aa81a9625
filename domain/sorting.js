import { nextBirthday } from "./age.js";

const SORT_KEYS = {
  name: () => 0,
  age: (person) => person.birthDate,
  birthday: (person, today) => nextBirthday(person.birthDate, today).daysLeft,
  manual: (person) => person.manualOrder,
};

export const SORT_MODES = Object.keys(SORT_KEYS);

export const ascending = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

/** A sorted copy. Ties break by name, then id. */
export function sortPeople(people, sortMode, today, compareNames) {
  return people
    .map((person) => ({ person, key: SORT_KEYS[sortMode](person, today) }))
    .sort(
      (a, b) =>
        ascending(a.key, b.key) ||
        compareNames(a.person.name, b.person.name) ||
        ascending(a.person.id, b.person.id),
    )
    .map(({ person }) => person);
}
