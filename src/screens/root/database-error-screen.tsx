import type { ReactNode } from 'react';

import { NewerDatabaseError } from '../../database/open-database';
import { ErrorScreen } from './error-screen';

type Props = { error: Error; onRetry: () => void };

export function DatabaseErrorScreen({ error, onRetry }: Props): ReactNode {
  if (error instanceof NewerDatabaseError) {
    return (
      <ErrorScreen
        icon="update"
        tone="dueToday"
        title="Update the app to continue"
        message="Your records were saved by a newer version of GST Tracker and have not been changed. Install the latest version over this one. Do not uninstall the app: that deletes them."
      />
    );
  }

  return (
    <ErrorScreen
      icon="database-alert-outline"
      tone="overdue"
      title="Could not open your records"
      message="Nothing has been deleted. Free up some space or restart the phone, then try again. Do not uninstall the app without a backup."
      action={{ label: 'Try again', onPress: onRetry }}
      error={error}
    />
  );
}
