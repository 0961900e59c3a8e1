import { fold } from '../../text/fold';

/** A word from a fixed list, such as a category or a mood's name, however it was typed. */
export const keyword = (written: string) => fold(written).trim().replace(/\.$/, '');

/** Another app's text as one note, with the diary's line ends. */
export const noteFrom = (...parts: string[]) =>
  parts
    .map((part) => part.replace(/\r\n?/g, '\n').trim())
    .filter(Boolean)
    .join('\n');
