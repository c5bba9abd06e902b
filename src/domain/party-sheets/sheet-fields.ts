export const SHEET_FIELDS = [
  'name',
  'gstin',
  'dealerType',
  'filingFrequency',
  'state',
  'mobileNumber',
  'email',
  'notes',
  'active',
  'alternateName',
] as const;

/** `alternateName` is read only for a row whose `name` cell is empty. */
export type SheetField = (typeof SHEET_FIELDS)[number];

/** The zero-based column index of each mapped field. */
export type ColumnMapping = Partial<Record<SheetField, number>>;

export const SHEET_FIELD_LABELS: Record<SheetField, string> = {
  name: 'Name',
  alternateName: 'Name, when Name is empty',
  gstin: 'GSTIN',
  dealerType: 'Dealer type',
  filingFrequency: 'Filing frequency',
  state: 'State',
  mobileNumber: 'Mobile',
  email: 'Email',
  notes: 'Notes',
  active: 'Active',
};
