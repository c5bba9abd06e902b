import { memo, type ReactNode } from 'react';

import { BackupPrompt } from '../backup/backup-prompt';
import { AlertOfferPrompt } from '../notifications/alert-offer-prompt';
import { Gstr4Prompt } from '../parties/gstr4-prompt';

/** The parent sets the gap between the prompts. */
export const DashboardPrompts = memo(function DashboardPrompts(): ReactNode {
  return (
    <>
      <AlertOfferPrompt />
      <Gstr4Prompt />
      <BackupPrompt />
    </>
  );
});
