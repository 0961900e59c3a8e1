type Key = string | number;

/** A comparator for `sort`. Days and times compare as plain text, with no locale. */
export const ascending =
  <T>(keyOf: (item: T) => Key) =>
  (a: T, b: T) => {
    const first = keyOf(a);
    const second = keyOf(b);
    return first < second ? -1 : first > second ? 1 : 0;
  };

export function descending<T>(keyOf: (item: T) => Key) {
  const compare = ascending(keyOf);
  return (a: T, b: T) => compare(b, a);
}
