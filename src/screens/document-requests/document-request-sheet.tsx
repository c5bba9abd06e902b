import { useState, type ReactNode } from 'react';

import { ActionTile, ActionTileRow } from '../../components/buttons/action-tiles';
import { TextButton } from '../../components/buttons/text-button';
import type { IconName } from '../../components/display/icon';
import { ProgressBar } from '../../components/display/progress-bar';
import { Section } from '../../components/layout/section-header';
import { BottomSheet } from '../../components/overlays/bottom-sheet';
import { SheetMessage } from '../../components/overlays/confirm-sheet';
import { showToast } from '../../components/overlays/toast';
import { formatNumber, formatPartyCount } from '../../domain/formatting/text-formats';
import type { TaskId } from '../../domain/tasks/task';
import {
  useDocumentRequest,
  useRequestDocuments,
  useRequestQueue,
} from '../../query-hooks/document-requests';
import type { MessageChannel } from '../../services/document-requests';
import { DocumentRequestPreview } from './document-request-preview';

const CHANNEL_TILES: { channel: MessageChannel; icon: IconName; label: string }[] = [
  { channel: 'WHATSAPP', icon: 'whatsapp', label: 'WhatsApp' },
  { channel: 'SMS', icon: 'message-text-outline', label: 'SMS' },
  { channel: 'EMAIL', icon: 'email-outline', label: 'Email' },
  { channel: 'SHARE_SHEET', icon: 'share-variant-outline', label: 'Other app' },
];

function ChannelTiles({ onSelect }: { onSelect: (channel: MessageChannel) => void }): ReactNode {
  return (
    <ActionTileRow>
      {CHANNEL_TILES.map(({ channel, icon, label }) => (
        <ActionTile
          key={channel}
          icon={icon}
          label={label}
          accessibilityLabel={`Open in ${label}`}
          onPress={() => onSelect(channel)}
        />
      ))}
    </ActionTileRow>
  );
}

type Props = {
  /** Distinct ids, in the order in which the sheet steps through them. */
  partyIds: string[];
  /** Tasks to name in the messages even if they are due after this month. */
  taskIds?: TaskId[];
  onDismiss: () => void;
};

export function DocumentRequestSheet({ partyIds, taskIds, onDismiss }: Props): ReactNode {
  const queue = useRequestQueue(partyIds, taskIds);
  const [partyIndex, setPartyIndex] = useState(queue.startIndex);
  const [requestCount, setRequestCount] = useState(0);
  const request = useDocumentRequest(queue.partyIds[partyIndex] ?? '', taskIds);
  const partyCount = queue.partyIds.length;

  function showNextParty(newRequestCount: number): void {
    if (partyIndex + 1 < partyCount) {
      setPartyIndex(partyIndex + 1);
      setRequestCount(newRequestCount);
      return;
    }
    if (newRequestCount > 0)
      showToast(`Waiting for bills from ${formatPartyCount(newRequestCount)}`);
    onDismiss();
  }

  const requestDocuments = useRequestDocuments({
    onSuccess: (isOpened) => {
      if (isOpened) showNextParty(requestCount + 1);
    },
  });

  if (request === undefined) return null;
  return (
    <BottomSheet
      title="Ask for bills"
      onDismiss={onDismiss}
      footer={
        request && (
          <ChannelTiles onSelect={(channel) => requestDocuments.mutate({ request, channel })} />
        )
      }
    >
      {partyCount > 1 && (
        <Section
          title={`Party ${formatNumber(partyIndex + 1)} of ${formatNumber(partyCount)}`}
          trailing={<TextButton label="Skip" onPress={() => showNextParty(requestCount)} />}
        >
          <ProgressBar label="Position in the selection" progress={(partyIndex + 1) / partyCount} />
        </Section>
      )}
      {request ? (
        <DocumentRequestPreview request={request} />
      ) : (
        <SheetMessage>
          This party has no pending returns, so there is nothing to ask for.
        </SheetMessage>
      )}
    </BottomSheet>
  );
}
