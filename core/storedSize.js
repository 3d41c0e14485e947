/** Android stores a value of 2 MB, and then cannot read it back. */
export const MOST_VALUE_BYTES = 1_900_000;

/** No fewer than the bytes of `value` as JSON in UTF-8, which has up to three for a UTF-16 unit. */
export function bytesOf(value) {
  const text = JSON.stringify(value);
  return text.length + 2 * (text.match(/[^ -~]/g)?.length ?? 0);
}
