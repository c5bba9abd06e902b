import { useState, type ReactNode } from 'react';

import { IconTile } from '../../components/display/icon-tile';
import { Card } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { DeleteAllDataSheet } from './delete-all-data-sheet';

export function DeleteAllDataCard({ onExport }: { onExport: () => void }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function startExport(): void {
    setIsConfirming(false);
    onExport();
  }

  return (
    <Card>
      <ListRow
        leading={<IconTile icon="trash-can-outline" tone="overdue" />}
        title="Delete all data"
        titleColor="overdue"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteAllDataSheet onExport={startExport} onDismiss={() => setIsConfirming(false)} />
      )}
    </Card>
  );
}
