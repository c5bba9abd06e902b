import { escapeRegExp, orderBy } from 'es-toolkit';

import { cleanCell } from '../../domain/party-sheets/cell-text';
import { findValueField } from '../../domain/party-sheets/cell-values/value-field';
import { listLabelMatches } from '../../domain/party-sheets/layout/header-labels';
import {
  hasContent,
  MAX_COLUMN_COUNT,
  MAX_ROW_NUMBER,
  type Sheet,
  type SheetRow,
} from '../../domain/party-sheets/sheet';
import { splitTypedLine } from '../../domain/party-sheets/typed-line';
import { UnreadableSheetError } from '../../domain/party-sheets/unreadable-sheet-error';
import { loadCsvParser } from '../spreadsheet-libraries';

/** Represents any run of two or more spaces. */
const SPACE_DELIMITER = '  ';
/** Selects `splitTypedLine`, which splits a line by its content. */
const NO_DELIMITER = '';
/** Tab is first, so that a pasted column of names is not split at a comma inside a name. */
const DELIMITERS = ['\t', ',', ';', '|', ' - ', SPACE_DELIMITER, NO_DELIMITER] as const;
const SAMPLE_CHARACTER_COUNT = 8000;
/** Excel reads the delimiter from this first line and does not show it as a row. */
const DELIMITER_LINE_PATTERN = /^"?sep=(.)"?[\t,; ]*\n/i;
/** The time and sender that WhatsApp adds to each copied or exported message. */
const CHAT_PREFIX_PATTERN =
  /^(\[[\d/:,\sapm]{10,25}\]|[\d/]{6,10}, [\d:\sapm]{4,9} -) [^:\n]+: /gim;

/**
 * Papa Parse reads a cell such as `"Shree" Traders` through to the next closing quote, rows later,
 * and ignores an opening quote after a space. This quotes the first and removes the space.
 */
function repairQuotes(text: string, delimiter: string): string {
  const boundary = escapeRegExp(delimiter);
  const cellPattern = new RegExp(
    `(^|${boundary}) *(?:("[^"]*(?:""[^"]*)*") *|(".*?))(?=${boundary}|$)`,
    'gm',
  );
  return text.replace(
    cellPattern,
    (_match, prefix: string, quotedCell: string | undefined, malformedCell: string) =>
      prefix + (quotedCell ?? `"${malformedCell.replace(/"/g, '""')}"`),
  );
}

/** Stops at the first row past `MAX_ROW_NUMBER`. */
function splitCells(text: string, delimiter: string): string[][] {
  const rowLimit = MAX_ROW_NUMBER + 1;
  if (delimiter === NO_DELIMITER) return text.split('\n', rowLimit).map(splitTypedLine);

  const csv = delimiter === SPACE_DELIMITER ? text.replace(/ {2,}/g, delimiter) : text;
  const options = { delimiter, newline: '\n', preview: rowLimit } as const;
  return loadCsvParser().parse<string[]>(repairQuotes(csv, delimiter), options).data;
}

function splitRows(text: string, delimiter: string): SheetRow[] {
  const rows = splitCells(text, delimiter);
  if (rows.length > MAX_ROW_NUMBER) throw new UnreadableSheetError('TOO_MANY_ROWS');
  return rows.map((row) => row.slice(0, MAX_COLUMN_COUNT).map(cleanCell));
}

function countRecognizedCells(rows: SheetRow[]): number {
  return rows.flat().filter((cell) => findValueField(cell) || listLabelMatches(cell)[0]).length;
}

/**
 * Chooses the delimiter that yields the most labels and field values. Papa Parse's own guess needs
 * rows of equal length, which a list with a title or with omitted cells does not have.
 */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_CHARACTER_COUNT);
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = splitRows(sample, delimiter).filter(hasContent);
    const splitRowCount = rows.filter((row) => row.length > 1).length;
    const isSplittingAllRows = splitRowCount > 1 && splitRowCount >= rows.length - 1;
    return { delimiter, cellCount: countRecognizedCells(rows), isSplittingAllRows };
  });
  const [bestCandidate] = orderBy(candidates, ['cellCount', 'isSplittingAllRows'], ['desc']);
  return bestCandidate?.delimiter ?? DELIMITERS[0];
}

/** A spreadsheet can save a million formatted but empty rows, which must not count as rows. */
function removeTrailingEmptyRows(text: string): string {
  let contentLength = text.length;
  while (contentLength > 0 && '\n\t,; '.includes(text.charAt(contentLength - 1))) {
    contentLength -= 1;
  }
  return text.slice(0, contentLength);
}

/** Reads CSV, TSV or pasted rows. Throws `UnreadableSheetError`. */
export function readDelimitedText(text: string): Sheet {
  const lines = removeTrailingEmptyRows(text.replace(/\r{0,2}\n|\r/g, '\n'));
  const [delimiterLine = '', declaredDelimiter] = DELIMITER_LINE_PATTERN.exec(lines) ?? [];
  const body = lines.slice(delimiterLine.length).replace(CHAT_PREFIX_PATTERN, '');
  const rows = splitRows(body, declaredDelimiter ?? detectDelimiter(body));
  return { name: null, isHidden: false, rows };
}
