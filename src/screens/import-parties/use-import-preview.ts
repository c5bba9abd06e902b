import { useMemo, useState } from 'react';

import type { PartyValues } from '../../domain/parties/party';
import {
  buildImportPreview,
  type ImportPreview,
  type PartyIdentity,
} from '../../domain/party-sheets/import-preview';
import type { RowFixes } from '../../domain/party-sheets/rows/import-row';
import type { Sheet } from '../../domain/party-sheets/sheet';
import type { ParsedSheet } from '../../query-hooks/party-import';

type EditablePreview = {
  preview: ImportPreview;
  hasUnsavedFixes: boolean;
  fixRow: (rowNumber: number, values: PartyValues) => void;
};

/** Keeps the user's fixes for each sheet and applies them to its parsed rows. */
export function useImportPreview(
  { layout: { sheet }, rows }: ParsedSheet,
  existingParties: PartyIdentity[],
): EditablePreview {
  const [fixesBySheet, setFixesBySheet] = useState(new Map<Sheet, RowFixes>());
  const fixes = fixesBySheet.get(sheet);
  const preview = useMemo(
    () => buildImportPreview(rows, existingParties, fixes),
    [rows, existingParties, fixes],
  );

  function fixRow(rowNumber: number, values: PartyValues): void {
    setFixesBySheet(new Map(fixesBySheet).set(sheet, { ...fixes, [rowNumber]: values }));
  }

  const hasUnsavedFixes = preview.readyRows.some(({ rowNumber }) => fixes?.[rowNumber]);
  return { preview, hasUnsavedFixes, fixRow };
}
