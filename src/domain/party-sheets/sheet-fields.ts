export const SHEET_FIELDS = [
  'name',
  'alternateName',
  'gstin',
  'dealerType',
  'filingFrequency',
  'state',
  'mobileNumber',
  'email',
  'notes',
  'active',
] as const;

/** `alternateName` is read only for a row whose `name` cell is empty. */
export type SheetField = (typeof SHEET_FIELDS)[number];

/** The zero-based column index of each mapped field. */
export type ColumnMapping = Partial<Record<SheetField, number>>;

export const SHEET_FIELD_LABELS: Record<SheetField, string> = {
  name: 'Name',
  alternateName: 'Name, if that is empty',
  gstin: 'GSTIN',
  dealerType: 'Dealer type',
  filingFrequency: 'Filing frequency',
  state: 'State',
  mobileNumber: 'Mobile',
  email: 'Email',
  notes: 'Notes',
  active: 'Active',
};
