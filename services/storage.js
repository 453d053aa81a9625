import AsyncStorage from "@react-native-async-storage/async-storage";

import { RECORDS } from "../domain/records.js";

const FORMAT_VERSION = 1;

export const storageKey = (name) => `birthdays/${name}`;

/** Writing would destroy what could not be read. */
export const forbidsWriting = (problem) => problem === "unreadable" || problem === "newer";

/** The data in hand is a stand-in for what was stored. */
export const gaveDefaults = (problem) => forbidsWriting(problem) || problem === "corrupt";

function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function decode(name, text) {
  const { defaults, salvage } = RECORDS[name];
  if (text === null) return { data: defaults };

  const envelope = parseOrNull(text);
  if (envelope?.version > FORMAT_VERSION) return { data: defaults, problem: "newer" };

  const salvaged = envelope?.version === FORMAT_VERSION && salvage(envelope.data);
  if (!salvaged) return { data: defaults, problem: "corrupt", unusedText: text };

  const { data, damaged } = salvaged;
  if (damaged.length === 0) return { data };
  return { data, problem: "partial", unusedText: JSON.stringify(damaged) };
}

const unreadable = (name) => ({ data: RECORDS[name].defaults, problem: "unreadable" });

/** { data, problem }. Writes nothing and never rejects. */
export const peekRecord = (name) =>
  AsyncStorage.getItem(storageKey(name)).then(
    (text) => decode(name, text),
    () => unreadable(name),
  );

async function setAside(name, text) {
  for (let slot = 1; ; slot += 1) {
    const key = `${storageKey(name)}/damaged/${slot}`;
    const existing = await AsyncStorage.getItem(key);
    if (existing === text) return;
    if (existing === null) return AsyncStorage.setItem(key, text);
  }
}

/** As peekRecord, but first keeps a copy of whatever the next write would drop. */
export async function openRecord(name) {
  const record = await peekRecord(name);
  if (record.unusedText === undefined) return record;
  return setAside(name, record.unusedText).then(
    () => record,
    () => ({ ...record, problem: "unreadable" }),
  );
}

export const writeRecord = (name, data) =>
  AsyncStorage.setItem(storageKey(name), JSON.stringify({ version: FORMAT_VERSION, data }));
