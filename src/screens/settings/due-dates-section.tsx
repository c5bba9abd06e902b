import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RowCard } from '../../components/layout/card';
import { Section } from '../../components/layout/section-header';
import { formatMonth } from '../../domain/formatting/date-formats';
import { RULES_AS_OF_MONTH } from '../../domain/returns/due-date-rules';
import { SettingsRow } from './settings-row';

export function DueDatesSection(): ReactNode {
  return (
    <Section title="Due dates">
      <RowCard>
        <SettingsRow
          icon="calendar-arrow-right"
          title="Extensions"
          subtitle="Dates the government has moved"
          onPress={() => router.navigate('/extensions')}
        />
        <SettingsRow
          icon="book-open-outline"
          title="Due date rules"
          subtitle={`As of ${formatMonth(RULES_AS_OF_MONTH)}`}
          onPress={() => router.navigate('/due-date-rules')}
        />
      </RowCard>
    </Section>
  );
}
