import { createSlice, original } from "@reduxjs/toolkit";

import { RECORDS } from "../../domain/records.js";
import { readFromStorage } from "./storageSlice.js";

// These work on the plain array: drafting thousands of people to change one is slow.

const lastPlace = (people) =>
  people.reduce((place, person) => Math.max(place, person.manualOrder + 1), 0);

function change(people, ids, changes, at) {
  const chosen = new Set(ids);
  return people.map((person) =>
    chosen.has(person.id) ? { ...person, ...changes, updatedAt: at } : person,
  );
}

export function withPersonSaved(people, { id, fields, at }) {
  if (people.some((person) => person.id === id)) return change(people, [id], fields, at);
  const history = { createdAt: at, updatedAt: at, deletedAt: null };
  return [...people, { id, ...fields, manualOrder: lastPlace(people), ...history }];
}

const peopleSlice = createSlice({
  name: "people",
  initialState: RECORDS.people.defaults,
  reducers: {
    personSaved: (people, { payload }) => withPersonSaved(original(people), payload),

    remindersSwitched: (people, { payload: { id, remindersOn, at } }) =>
      change(original(people), [id], { remindersOn }, at),

    peopleDeleted: (people, { payload: { ids, at } }) =>
      change(original(people), ids, { deletedAt: at }, at),

    personRestored(draft, { payload: { id, at } }) {
      const people = original(draft);
      return change(people, [id], { deletedAt: null, manualOrder: lastPlace(people) }, at);
    },

    peopleErased(people, { payload: ids }) {
      const erased = new Set(ids);
      return original(people).filter((person) => !(person.deletedAt && erased.has(person.id)));
    },

    peopleArranged(people, { payload: ids }) {
      const places = new Map(ids.map((id, place) => [id, place]));
      return original(people).map((person) =>
        places.has(person.id) ? { ...person, manualOrder: places.get(person.id) } : person,
      );
    },
  },
  extraReducers: readFromStorage("people"),
});

export const {
  personSaved,
  remindersSwitched,
  peopleDeleted,
  personRestored,
  peopleErased,
  peopleArranged,
} = peopleSlice.actions;
export default peopleSlice.reducer;
