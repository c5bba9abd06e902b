import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { Banner } from '../../components/display/banner';
import { EmptyState, IconIllustration } from '../../components/display/empty-state';
import { BottomBar } from '../../components/layout/bottom-bar';
import { ScrollContent } from '../../components/layout/screen';
import { StackHeader } from '../../components/navigation/headers';
import { formatCount, formatPartyCount } from '../../domain/formatting/text-formats';

type Props = {
  addedCount: number;
  invalidRowCount: number;
  hasOtherSheets: boolean;
  /** Returns to the invalid rows or, when there are none, to the choice of sheet. */
  onContinue: () => void;
};

export function ResultStep({
  addedCount,
  invalidRowCount,
  hasOtherSheets,
  onContinue,
}: Props): ReactNode {
  return (
    <>
      <StackHeader title="Import parties" navigationIcon="close" />
      <ScrollContent>
        <EmptyState
          illustration={<IconIllustration icon="check-bold" tone="done" />}
          title={`${formatPartyCount(addedCount)} added`}
          message="A year of due dates is ready. To undo the import, use Restore points in Settings."
        >
          {hasOtherSheets && invalidRowCount === 0 && (
            <Button variant="tonal" label="Import another sheet" onPress={onContinue} />
          )}
        </EmptyState>
        {invalidRowCount > 0 && (
          <Banner
            icon="alert-circle-outline"
            title={`${formatCount(invalidRowCount, 'row')} left out`}
            message="Each needs a fix to be added."
            action={{ label: 'Fix now', onPress: onContinue }}
          />
        )}
      </ScrollContent>
      <BottomBar>
        <Button label="Open Dashboard" onPress={() => router.dismissTo('/')} />
      </BottomBar>
    </>
  );
}
