/** Another app's text as one note, with the diary's line ends. */
export const noteFrom = (...parts: string[]) =>
  parts
    .map((part) => part.replace(/\r\n?/g, '\n').trim())
    .filter(Boolean)
    .join('\n');
