/** The vendors whose battery management withholds alarms. */
const ANDROID_VENDORS = ['XIAOMI', 'VIVO', 'OPPO', 'REALME', 'ONEPLUS', 'SAMSUNG'] as const;
export type AndroidVendor = (typeof ANDROID_VENDORS)[number];

/** `manufacturer` is Android's `Build.MANUFACTURER`, whose letter case varies by vendor. */
export function findAndroidVendor(manufacturer: string): AndroidVendor | null {
  return ANDROID_VENDORS.find((vendor) => vendor === manufacturer.toUpperCase()) ?? null;
}
