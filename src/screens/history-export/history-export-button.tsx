import { useState, type ReactNode } from 'react';

import { IconButton } from '../../components/buttons/icon-button';
import { ProgressDialog } from '../../components/overlays/progress-dialog';
import { useExportHistory } from '../../query-hooks/sheet-exports';
import { HistoryPeriodSheet } from './history-period-sheet';

export function HistoryExportButton(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const historyExport = useExportHistory();
  return (
    <>
      <IconButton
        hasBackground
        icon="share-variant-outline"
        label="Export History to Excel"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <HistoryPeriodSheet
          onSelect={(period) => {
            setIsSheetOpen(false);
            historyExport.mutate(period);
          }}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
      {historyExport.isPending && <ProgressDialog title="Preparing the History file" />}
    </>
  );
}
