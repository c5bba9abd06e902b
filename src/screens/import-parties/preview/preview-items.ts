import { partition, sumBy } from 'es-toolkit';

import type { SelectOption } from '../../../components/inputs/single-select';
import { formatNumber } from '../../../domain/formatting/text-formats';
import type { ImportPreview } from '../../../domain/party-sheets/import-preview';
import type { ImportRow } from '../../../domain/party-sheets/rows/import-row';

export type PreviewFilter = 'ALL' | 'READY' | 'INVALID' | 'SKIPPED';

export type PreviewItem =
  | { kind: 'HEADER'; key: string; title: string }
  | { kind: 'ROW'; key: string; row: ImportRow; isFirst: boolean; isLast: boolean };

type PreviewSection = { filter: PreviewFilter; title: string; rows: ImportRow[] };

const FILTERS: SelectOption<PreviewFilter>[] = [
  { value: 'ALL', label: 'All' },
  { value: 'READY', label: 'Ready' },
  { value: 'INVALID', label: 'Check' },
  { value: 'SKIPPED', label: 'Skipped' },
];

function listSections(preview: ImportPreview, filter: PreviewFilter): PreviewSection[] {
  const [warningRows, cleanRows] = partition(preview.readyRows, (row) => row.messages.length > 0);
  const sections: PreviewSection[] = [
    { filter: 'INVALID', title: 'Check these', rows: preview.invalidRows },
    { filter: 'READY', title: 'Ready, with a warning', rows: warningRows },
    { filter: 'READY', title: 'Ready to add', rows: cleanRows },
    { filter: 'SKIPPED', title: 'Skipped', rows: preview.skippedRows },
  ];
  return sections.filter((section) => filter === 'ALL' || section.filter === filter);
}

export function listFilterOptions(preview: ImportPreview): SelectOption<PreviewFilter>[] {
  return FILTERS.map(({ value, label }) => {
    const rowCount = sumBy(listSections(preview, value), ({ rows }) => rows.length);
    return { value, label: `${label} ${formatNumber(rowCount)}` };
  });
}

export function listPreviewItems(preview: ImportPreview, filter: PreviewFilter): PreviewItem[] {
  return listSections(preview, filter)
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ title, rows }): PreviewItem[] => [
      { kind: 'HEADER', key: title, title },
      ...rows.map((row, index): PreviewItem => ({
        kind: 'ROW',
        key: String(row.rowNumber),
        row,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ]);
}
