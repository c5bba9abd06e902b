import { useState, type ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import { ConfirmSheet } from '../../components/overlays/confirm-sheet';
import { showToast } from '../../components/overlays/toast';
import { toIsoMonth } from '../../domain/calendar/dates';
import { formatMonth } from '../../domain/formatting/date-formats';
import type { Party } from '../../domain/parties/party';
import { listFutureSchemeChanges, type SchemeChange } from '../../domain/parties/scheme-changes';
import { useCancelSchemeChange } from '../../query-hooks/party-edits';
import { useToday } from '../../query-hooks/today';

type Props = { partyId: string; change: SchemeChange; isCancellable: boolean };

function FutureChangeBanner({ partyId, change, isCancellable }: Props): ReactNode {
  const { schemeName, startMonth } = change;
  const [isConfirming, setIsConfirming] = useState(false);
  const cancelChange = useCancelSchemeChange({
    onSuccess: () => showToast(`Change to ${schemeName} cancelled`),
  });
  return (
    <>
      <Banner
        icon="swap-horizontal"
        tone="primary"
        title={`Changes to ${schemeName}`}
        message={`From ${formatMonth(startMonth)}`}
        action={
          isCancellable ? { label: 'Cancel', onPress: () => setIsConfirming(true) } : undefined
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Cancel the change to ${schemeName}?`}
          message={`The returns from ${formatMonth(startMonth)} go back to the earlier scheme.`}
          cancelLabel="Keep it"
          confirmLabel="Cancel the change"
          onConfirm={() => cancelChange.mutate({ partyId, startMonth })}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Only the last change can be cancelled, because cancelling one also deletes those after it. */
export function FutureChangeBanners({ party }: { party: Party }): ReactNode {
  const changes = listFutureSchemeChanges(party.filingProfiles, toIsoMonth(useToday()));
  return changes.map((change) => (
    <FutureChangeBanner
      key={change.startMonth}
      partyId={party.id}
      change={change}
      isCancellable={change === changes.at(-1)}
    />
  ));
}
