import { RECORDS } from "../domain/records.js";
import { deletePhoto } from "../services/photoFiles";
import { forbidsWriting, openRecord, writeRecord } from "../services/storage.js";
import { damageAccepted, recordsRead, recordWritten, saveFinished } from "./slices/storageSlice.js";

export const RECORD_NAMES = Object.keys(RECORDS);

const photosOf = (people) => people.map((person) => person.photoPath).filter(Boolean);

/** Keeps the store's records and the device's storage alike. Reads and writes take turns. */
export function createPersistence({ dispatch, getState }) {
  // Each record as it was last read or written. A record that differs has unsaved changes.
  const stored = Object.fromEntries(RECORD_NAMES.map((name) => [name, RECORDS[name].defaults]));
  const dueForRewrite = new Set();
  let photosInUse = new Set();
  let line = Promise.resolve();
  const inTurn = (job) => () => (line = line.then(job, job));

  async function load() {
    const results = await Promise.all(RECORD_NAMES.map(openRecord));
    const records = {};
    const problems = {};
    RECORD_NAMES.forEach((name, index) => {
      const { data, problem } = results[index];
      const inMemory = getState()[name];
      if (problem) problems[name] = problem;
      if (problem && data === RECORDS[name].defaults) {
        records[name] = inMemory;
        return;
      }
      const isChanged = inMemory !== stored[name];
      records[name] = isChanged ? RECORDS[name].merge(stored[name], inMemory, data) : data;
      stored[name] = data;
    });
    photosInUse = new Set(photosOf(stored.people));
    dispatch(recordsRead({ records, problems }));
  }

  // Called only once the people are stored, so a crash cannot leave a record without its photo.
  function deleteDroppedPhotos(people) {
    const kept = new Set(photosOf(people));
    const dropped = [...photosInUse].filter((fileName) => !kept.has(fileName));
    photosInUse = kept;
    Promise.allSettled(dropped.map(deletePhoto));
  }

  async function saveRecord(name) {
    const { [name]: data, storage } = getState();
    if (data === stored[name] && !dueForRewrite.has(name)) return;
    if (forbidsWriting(storage.problems[name])) throw new Error(`${name} may not be overwritten`);
    await writeRecord(name, data);
    stored[name] = data;
    dueForRewrite.delete(name);
    dispatch(recordWritten(name));
    if (name === "people") deleteDroppedPhotos(data);
  }

  const save = inTurn(async () => {
    photosOf(getState().people).forEach((fileName) => photosInUse.add(fileName));
    const results = await Promise.allSettled(RECORD_NAMES.map(saveRecord));
    const failed = RECORD_NAMES.filter((_name, index) => results[index].status === "rejected");
    dispatch(saveFinished({ saved: failed.length === 0 }));
    return failed;
  });

  function rewrite(...names) {
    names.forEach((name) => dueForRewrite.add(name));
    return save();
  }

  return {
    load: inTurn(load),
    /** Writes what has changed. Resolves to the names of the records that it could not write. */
    save,
    /** Writes these records even though they have not changed. */
    rewrite,
    /** Carries on with what could be read. The damaged text was set aside when it was read. */
    acceptDamage() {
      const { problems } = getState().storage;
      const names = Object.keys(problems).filter((name) => !forbidsWriting(problems[name]));
      dispatch(damageAccepted(names));
      return rewrite(...names);
    },
  };
}
