/** The vendors whose battery management withholds alarms. */
const ANDROID_VENDORS = ['XIAOMI', 'VIVO', 'OPPO', 'REALME', 'ONEPLUS', 'SAMSUNG'] as const;
export type AndroidVendor = (typeof ANDROID_VENDORS)[number];

/** `manufacturer` is Android's `Build.MANUFACTURER`, whose letter case varies by vendor. */
export function findAndroidVendor(manufacturer: string): AndroidVendor | null {
  return ANDROID_VENDORS.find((vendor) => vendor === manufacturer.toUpperCase()) ?? null;
}

const UNRESTRICTED_STEPS = 'Under Battery, choose Unrestricted';
const AUTO_LAUNCH_STEPS = 'Allow Auto launch and background activity for this app';

const VENDOR_GUIDANCE: Record<AndroidVendor, { name: string; steps: string }> = {
  XIAOMI: { name: 'Xiaomi', steps: 'Allow Autostart for this app, with no battery restrictions' },
  VIVO: { name: 'Vivo', steps: 'Allow Autostart and high background power for this app' },
  OPPO: { name: 'Oppo', steps: AUTO_LAUNCH_STEPS },
  REALME: { name: 'Realme', steps: AUTO_LAUNCH_STEPS },
  ONEPLUS: { name: 'OnePlus', steps: 'Under Battery usage, allow background activity' },
  SAMSUNG: { name: 'Samsung', steps: `${UNRESTRICTED_STEPS} so this app is never put to sleep` },
};

export function getBatteryGuidance(vendor: AndroidVendor | null): {
  title: string;
  subtitle: string;
} {
  if (vendor === null) return { title: 'Battery saver', subtitle: UNRESTRICTED_STEPS };
  const { name, steps } = VENDOR_GUIDANCE[vendor];
  return { title: `Battery saver on ${name}`, subtitle: steps };
}
