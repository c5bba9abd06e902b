export const RETURN_TYPES = [
  'GSTR1',
  'GSTR3B',
  'CMP08',
  'PMT06',
  'IFF',
  'GSTR4',
  'GSTR9',
  'GSTR9C',
  'LUT',
  'GSTR7',
  'GSTR8',
  'GSTR6',
] as const;

/** Has a prefix because `ReturnType` is a TypeScript built-in. */
export type GstReturnType = (typeof RETURN_TYPES)[number];

export const OPTIONAL_RETURN_TYPES = ['IFF', 'GSTR4', 'GSTR9', 'GSTR9C', 'LUT'] as const;
export type OptionalReturnType = (typeof OPTIONAL_RETURN_TYPES)[number];

export const RETURN_TYPE_LABELS: Record<GstReturnType, string> = {
  GSTR1: 'GSTR-1',
  GSTR3B: 'GSTR-3B',
  CMP08: 'CMP-08',
  PMT06: 'PMT-06',
  IFF: 'IFF',
  GSTR4: 'GSTR-4',
  GSTR9: 'GSTR-9',
  GSTR9C: 'GSTR-9C',
  LUT: 'LUT',
  GSTR7: 'GSTR-7',
  GSTR8: 'GSTR-8',
  GSTR6: 'GSTR-6',
};

/** Each completes the phrase "… for December 2026". */
export const RETURN_TYPE_DESCRIPTIONS: Record<GstReturnType, string> = {
  GSTR1: 'Sales return',
  GSTR3B: 'Summary return',
  CMP08: 'Composition tax statement',
  PMT06: 'Monthly tax payment',
  IFF: 'Business invoice upload',
  GSTR4: 'Composition annual return',
  GSTR9: 'Annual return',
  GSTR9C: 'Reconciliation statement',
  LUT: 'Export undertaking',
  GSTR7: 'Return of tax deducted',
  GSTR8: 'Return of tax collected',
  GSTR6: 'Credit distribution return',
};

export function isOptionalReturnType(returnType: GstReturnType): returnType is OptionalReturnType {
  return OPTIONAL_RETURN_TYPES.some((optionalType) => optionalType === returnType);
}
