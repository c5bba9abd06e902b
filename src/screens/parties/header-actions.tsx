import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { IconButton } from '../../components/buttons/icon-button';
import { ActionSheet, type MenuAction } from '../../components/overlays/action-sheet';
import { ProgressDialog } from '../../components/overlays/progress-dialog';
import { useExportPartyList } from '../../query-hooks/sheet-exports';

function openRegister(): void {
  router.navigate('/register');
}

export function HeaderActions(): ReactNode {
  const exportPartyList = useExportPartyList();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions: MenuAction[] = [
    {
      icon: 'table-large',
      label: 'Filing register',
      description: 'Who has filed, month by month',
      onPress: openRegister,
    },
    {
      icon: 'tray-arrow-down',
      label: 'Import from Excel',
      description: 'Add many parties at once',
      onPress: () => router.navigate('/import-parties'),
    },
    {
      icon: 'share-variant-outline',
      label: 'Export party list',
      description: 'Share it as an Excel file',
      onPress: exportPartyList.mutate,
    },
  ];

  return (
    <>
      <IconButton hasBackground icon="table-large" label="Filing register" onPress={openRegister} />
      <IconButton
        hasBackground
        icon="dots-vertical"
        label="More actions"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet title="Parties" actions={actions} onDismiss={() => setIsMenuOpen(false)} />
      )}
      {exportPartyList.isPending && <ProgressDialog title="Preparing the party list" />}
    </>
  );
}
