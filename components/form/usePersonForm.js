import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";

import { entryFor } from "../../domain/dateEntry.js";
import { readDraft } from "../../domain/personRules.js";
import { findNamesake } from "../../domain/search.js";
import { deletePhoto } from "../../services/photoFiles";
import { savePerson } from "../../store/peopleActions.js";
import { selectFormats, selectPeople, selectToday } from "../../store/selectors.js";
import { usePhotoDraft } from "./usePhotoDraft.js";

const draftFor = (person) => ({
  id: person?.id ?? randomUUID(),
  name: person?.name ?? "",
  dateEntry: entryFor(person?.birthDate),
  notes: person?.notes ?? "",
  remindersOn: person?.remindersOn ?? true,
});

const isSameDraft = (a, b) =>
  ["name", "notes", "remindersOn"].every((field) => a[field] === b[field]) &&
  shallowEqual(a.dateEntry.parts, b.dateEntry.parts);

/** The form's state and rules, for `person` or for someone new. */
export function usePersonForm(person, parkedDraft) {
  const dispatch = useDispatch();
  const { dateStyle } = useSelector(selectFormats);
  const today = useSelector(selectToday);
  const [initial, setInitial] = useState(() => draftFor(person));
  const [draft, setDraft] = useState(parkedDraft ?? initial);
  // Errors that are quiet while typing show once their field is left or Save is pressed.
  const [finished, setFinished] = useState({});
  const [saveError, setSaveError] = useState();
  const photo = usePhotoDraft(person?.photoPath ?? null, draft);
  const idBeingSaved = useRef(null);

  // Travelling west can put a saved date after today. That must not block other edits.
  const latest = person?.birthDate > today ? person.birthDate : today;
  const { fields, errors } = readDraft(draft, dateStyle, latest);
  const namesake = useSelector(
    (state) => fields.birthDate && findNamesake(selectPeople(state), { ...fields, id: draft.id }),
  );

  async function store() {
    let photoPath;
    try {
      photoPath = await photo.keep();
    } catch {
      return { cause: "photoNotSaved" };
    }
    const error = dispatch(savePerson(draft.id, { ...fields, photoPath }));
    if (error && photoPath && photoPath !== person?.photoPath)
      deletePhoto(photoPath).catch(() => {});
    return error;
  }

  return {
    draft,
    fields,
    latest,
    photo,
    namesake,
    saveError,
    isChanged: photo.isChanged || !isSameDraft(draft, initial),
    errors: {
      name: finished.name || errors.name?.cause === "nameTooLong" ? errors.name : undefined,
      birthDate: finished.dateEntry || !errors.birthDate?.halfTyped ? errors.birthDate : undefined,
      notes: errors.notes,
    },

    change(field, value) {
      setDraft((current) => ({ ...current, [field]: value }));
      setFinished((current) => ({ ...current, [field]: false }));
    },

    finishDate() {
      if (errors.birthDate?.cause === "incomplete") return;
      setFinished((current) => ({ ...current, dateEntry: true }));
    },

    /** Resolves to { saved }, or to the first { field, error } to put right. */
    async submit() {
      const field = Object.keys(errors).find((name) => errors[name]);
      if (field) {
        setFinished({ name: true, dateEntry: true });
        return { field, error: errors[field] };
      }
      if (idBeingSaved.current === draft.id) return {};
      idBeingSaved.current = draft.id;
      const error = await store();
      setSaveError(error);
      if (error) idBeingSaved.current = null;
      return { saved: !error };
    },

    startAnother() {
      const blank = draftFor();
      setInitial(blank);
      setDraft(blank);
      setFinished({});
      photo.remove();
    },
  };
}
