import { useState, type ReactNode } from 'react';

import { TextButton } from '../../../components/buttons/text-button';
import { RadioRow } from '../../../components/inputs/selection-rows';
import { RowCard } from '../../../components/layout/card';
import { ConfirmSheet } from '../../../components/overlays/confirm-sheet';
import { toIsoMonth } from '../../../domain/calendar/dates';
import { formatMonth } from '../../../domain/formatting/date-formats';
import {
  getLatestProfile,
  type FilingProfile,
  type ProfileChange,
} from '../../../domain/parties/filing-profiles';
import {
  formatNewScheme,
  listAllowedStartMonths,
  suggestStartMonth,
} from '../../../domain/parties/scheme-changes';
import { useSavePartyPreview } from '../../../query-hooks/party-edits';
import { useToday } from '../../../query-hooks/today';
import type { SavePartyInput } from '../../../services/parties/save-party';
import { ReplacedChangesBanner } from './replaced-changes-banner';
import { StartMonthSheet } from './start-month-sheet';
import { TaskDiffSummary } from './task-diff-summary';

type Props = {
  savedProfiles: FilingProfile[];
  input: SavePartyInput;
  /** Receives `input` with the chosen `profileChange`. */
  onConfirm: (input: SavePartyInput) => void;
  onDismiss: () => void;
};

export function SchemeChangeSheet({
  savedProfiles,
  input,
  onConfirm,
  onDismiss,
}: Props): ReactNode {
  const today = useToday();
  const currentMonth = toIsoMonth(today);
  const [kind, setKind] = useState<ProfileChange['kind']>('SCHEME_CHANGE');
  const [startMonth, setStartMonth] = useState(() =>
    suggestStartMonth(savedProfiles, input.values, currentMonth),
  );
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const profileChange = kind === 'CORRECTION' ? { kind } : { kind, startMonth };
  const taskDiff = useSavePartyPreview({ ...input, profileChange });
  const latestProfile = getLatestProfile(savedProfiles);
  const schemeName = formatNewScheme(savedProfiles, input.values);

  if (isChoosingMonth) {
    return (
      <StartMonthSheet
        title={`${schemeName} from which month?`}
        months={listAllowedStartMonths(savedProfiles, input.values, currentMonth)}
        selectedMonth={startMonth}
        onChange={(month) => {
          setStartMonth(month);
          setKind('SCHEME_CHANGE');
          setIsChoosingMonth(false);
        }}
        onDismiss={() => setIsChoosingMonth(false)}
      />
    );
  }

  return (
    <ConfirmSheet
      title={`Change to ${schemeName}?`}
      confirmLabel="Change type"
      onConfirm={() => onConfirm({ ...input, profileChange })}
      onDismiss={onDismiss}
    >
      <RowCard>
        <RadioRow
          title="The party is changing scheme"
          subtitle={`From ${formatMonth(startMonth)}`}
          isChecked={kind === 'SCHEME_CHANGE'}
          onPress={() => setKind('SCHEME_CHANGE')}
          trailingControl={
            <TextButton
              label="Change"
              accessibilityLabel="Change start month"
              onPress={() => setIsChoosingMonth(true)}
            />
          }
        />
        <RadioRow
          title="I picked the wrong type"
          subtitle={
            latestProfile.startMonth === null
              ? `It was always ${schemeName}`
              : `I meant ${schemeName} from ${formatMonth(latestProfile.startMonth)}`
          }
          isChecked={kind === 'CORRECTION'}
          onPress={() => setKind('CORRECTION')}
        />
      </RowCard>
      {kind === 'SCHEME_CHANGE' && (
        <ReplacedChangesBanner profiles={savedProfiles} startMonth={startMonth} />
      )}
      {taskDiff && <TaskDiffSummary taskDiff={taskDiff} today={today} />}
    </ConfirmSheet>
  );
}
