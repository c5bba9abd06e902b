import { noop } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect } from 'react';

export const ToastClearanceContext = createContext<(height: number) => void>(noop);

/** While the screen is focused, keeps toasts off the `height` points above the bottom inset. */
export function useToastClearance(height: number): void {
  const setClearance = use(ToastClearanceContext);
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    if (!isScreenFocused) return;
    setClearance(height);
    return (): void => setClearance(0);
  }, [height, isScreenFocused, setClearance]);
}
