const SEPARATOR_PATTERN = /[\s().\-‐–\p{Cf}]/gu;
const MOBILE_NUMBER_PATTERN = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/;

/**
 * Returns the 10 digits of an Indian mobile number, or `null` when `input` is not one. Separators
 * include the invisible format characters that contact apps copy with a number.
 */
export function parseMobileNumber(input: string): string | null {
  return MOBILE_NUMBER_PATTERN.exec(input.replace(SEPARATOR_PATTERN, ''))?.[1] ?? null;
}
