import { useEffect } from 'react';

import { useDependencies } from '../../query-hooks/app-context';
import { useSettings } from '../../query-hooks/settings';

const COLOR_SCHEMES = { SYSTEM: 'auto', LIGHT: 'light', DARK: 'dark' } as const;

/** Applies the appearance setting to native UI, such as the date picker and the keyboard. */
export function NativeColorScheme(): null {
  const { setNativeColorScheme } = useDependencies();
  const { appearance } = useSettings();
  useEffect(() => {
    setNativeColorScheme(COLOR_SCHEMES[appearance]);
  }, [appearance, setNativeColorScheme]);
  return null;
}
