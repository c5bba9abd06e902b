import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { EmptyState, IconIllustration } from '../../components/display/empty-state';

type Props = { hasSearchText: boolean; onClearSearch: () => void };

export function HistoryEmptyState({ hasSearchText, onClearSearch }: Props): ReactNode {
  return hasSearchText ? (
    <EmptyState
      illustration={<IconIllustration icon="magnify" />}
      title="No filings found"
      message="Try a party’s name, its GSTIN or a return such as GSTR-3B."
    >
      <Button variant="tonal" label="Show all filings" onPress={onClearSearch} />
    </EmptyState>
  ) : (
    <EmptyState
      illustration={<IconIllustration icon="clock-check-outline" tone="done" />}
      title="No completed filings"
      message="Tick a return on the Dashboard, and it appears here with the date and time."
    >
      <Button label="See what is due" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}
