const CONTROLS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]+/g;
// Spaces, and the invisible marks that come along with text copied from other apps.
const PADDING = /[\s\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;
// One character as a reader sees it. Hermes has no Intl.Segmenter.
const WHOLE_CHARACTER =
  /^(?:[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d.)*)/u;
const OPENING_PUNCTUATION = /^["'“„‘«([（「]+(?=.)/;
const EAST_ASIAN = /^[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3]/;

export function cleanName(typed) {
  const name = typed.normalize("NFC").replace(CONTROLS, " ");
  let start = 0;
  let end = name.length;
  while (start < end && PADDING.test(name[start])) start += 1;
  while (end > start && PADDING.test(name[end - 1])) end -= 1;
  return name.slice(start, end);
}

export const hasVisibleText = (text) => VISIBLE.test(text);

export function initialsOf(name) {
  const words = name.trim().split(/\s+/);
  const shown = words.length === 1 || EAST_ASIAN.test(name) ? [words[0]] : [words[0], words.at(-1)];
  return shown
    .map((word) => word.replace(OPENING_PUNCTUATION, "").match(WHOLE_CHARACTER)?.[0] ?? "")
    .join("")
    .toUpperCase();
}
