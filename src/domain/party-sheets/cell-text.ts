/** Control characters except tab and line breaks, zero-width spaces and bidirectional marks. */
const INVISIBLE_PATTERN =
  /[\0-\x08\x0E-\x1F\x7F\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** A zero-width joiner shapes Indic letters, so it is redundant only after ASCII or at the start. */
const REDUNDANT_JOINER_PATTERN = /(^|[\0-\x7F])[\u200C\u200D]+/g;
/** `="098…"`, which exporters write to keep a value as text. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;
/** A spreadsheet's text prefix. The opening quote of `'A' One Traders` does not match. */
const TEXT_PREFIX_PATTERN = /^'(?!.*'(\s|$))/;

const BLANK_PATTERN = /^([-–—_.: ]*|#?n\.?\/?a\.?|null|#[a-z/0]+[!?])$/i;
const PLACEHOLDER_PATTERN =
  /^(0|x+|\?+|no|nil+|none|nan|tbd|unknown|not (available|applicable|given|known)|no (e-?mail|mobile|number)|नहीं|लागू नहीं)$/i;
/** The "1." or bullet that starts a line of a typed list. */
const LIST_MARKER_PATTERN = /^(\d+[.)](?!\d)|•|- )\s*/;
const DITTO_PATTERN = /^(-+ ?do ?-+|do|ditto|same as above|["”〃]+|,,)$/i;
const MAX_ABBREVIATED_LENGTH = 30;
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** Removes what a spreadsheet or a clipboard adds around a value. Keeps inner line breaks. */
export function cleanCell(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(REDUNDANT_JOINER_PATTERN, '$1')
    .trim()
    .replace(TEXT_FORMULA_PATTERN, '$1')
    .replace(TEXT_PREFIX_PATTERN, '')
    .trim();
}

/** Matches empty text, dashes, "NA" and spreadsheet errors such as `#REF!`. */
export function isBlank(cell: string): boolean {
  return BLANK_PATTERN.test(cell);
}

/** Also matches words such as "Nil", which mean "no value" in every field except free text. */
export function isPlaceholder(cell: string): boolean {
  return isBlank(cell) || PLACEHOLDER_PATTERN.test(cell);
}

/** Matches a mark that means "the same as in the row above". */
export function isDittoMark(cell: string): boolean {
  return DITTO_PATTERN.test(cell);
}

export function removeListMarker(line: string): string {
  return line.replace(LIST_MARKER_PATTERN, '');
}

/** Converts full-width characters and Devanagari digits to ASCII. */
export function normalizeCharacters(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
}

/** Splits `cell` into lowercase words. Drops the nukta, which Hindi spellings use inconsistently. */
export function splitWords(cell: string): string[] {
  const text = normalizeCharacters(cell)
    .toLowerCase()
    .replace(/\u093C/g, '');
  return text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Shortens `cell` to one line for display. */
export function abbreviateCell(cell: string): string {
  const text = cell.replace(/\s+/g, ' ');
  return text.length > MAX_ABBREVIATED_LENGTH ? `${text.slice(0, MAX_ABBREVIATED_LENGTH)}…` : text;
}
