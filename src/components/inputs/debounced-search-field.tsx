import { useEffect, useEffectEvent, useState, type ComponentProps, type ReactNode } from 'react';

import { SearchField } from './search-field';

const DEBOUNCE_MS = 150;

/** Calls `onChangeText` when typing pauses, so that a keystroke renders only the field. */
export function DebouncedSearchField({
  value,
  onChangeText,
  ...fieldProps
}: ComponentProps<typeof SearchField>): ReactNode {
  const [pendingText, setPendingText] = useState<string | null>(null);
  const submitText = useEffectEvent((text: string) => {
    onChangeText(text);
    setPendingText(null);
  });

  useEffect(() => {
    if (pendingText === null) return;
    const timerId = setTimeout(() => submitText(pendingText), DEBOUNCE_MS);
    return (): void => clearTimeout(timerId);
  }, [pendingText]);

  return <SearchField {...fieldProps} value={pendingText ?? value} onChangeText={setPendingText} />;
}
