import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_NOTE_LENGTH, MAX_SUBJECT_LENGTH } from '../constants/limits';

// Room for the longest emoji. It keeps a pile of combining marks from passing as one character.
const MOST_UNITS_PER_CHARACTER = 16;

/** Cuts text to so many characters as a reader counts them, never through an emoji or accent. */
export function limitText(text, most, mostUnits = most * MOST_UNITS_PER_CHARACTER) {
  if (text.length <= most) return text;
  let end = 0;
  let count = 0;
  for (const character of splitGraphemes(text)) {
    if (count++ === most || end + character.length > mostUnits) break;
    end += character.length;
  }
  return text.slice(0, end);
}

const squeezeSpaces = (text) => text.replace(/\s+/g, ' ').trim();

export const cleanSubject = (text) => limitText(squeezeSpaces(text), MAX_SUBJECT_LENGTH).trim();

export const cleanNote = (text) => limitText(text.trim(), MAX_NOTE_LENGTH);

/**
 * Text that differs only in letter case, spacing or Unicode form folds to the same key.
 * Going through upper case also joins "ß" with "ss", and both Greek sigmas.
 */
export const foldText = (text) =>
  squeezeSpaces(text.normalize('NFKC')).toLowerCase().toUpperCase().normalize('NFKC');
