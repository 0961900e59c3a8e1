// Hermes has no Intl.Segmenter. This joins what builds one emoji or accented letter: a flag's two
// letters, skin tones, variation and tag marks, combining accents, and anything behind a joiner.
const CHARACTER =
  /(?:[\u{1F1E6}-\u{1F1FF}]{2}|[^])(?:[\u0300-\u036F]|[\uFE00-\uFE0F]|\u20E3|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D[^]){0,12}/gu;

/** Length as a person counts it: an emoji is one character. */
export const characterCount = (text: string) => text.match(CHARACTER)?.length ?? 0;
