import type { ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import { isBackupPromptDue } from '../../domain/backup/export-status';
import { useDismissBackupPrompt } from '../../query-hooks/backup';
import { useSettings } from '../../query-hooks/settings';
import { useToday } from '../../query-hooks/today';
import { useBackupExport } from './use-backup-export';

export function BackupPrompt(): ReactNode {
  const settings = useSettings();
  const today = useToday();
  const dismissPrompt = useDismissBackupPrompt();
  const { startExport, exportOverlay } = useBackupExport();
  if (!isBackupPromptDue(settings, today)) return null;

  return (
    <>
      <Banner
        icon="tray-arrow-up"
        tone="primary"
        title="Time for a backup"
        message="Recent work is only on this phone."
        action={{ label: 'Export backup', onPress: startExport }}
        onDismiss={dismissPrompt.mutate}
      />
      {exportOverlay}
    </>
  );
}
