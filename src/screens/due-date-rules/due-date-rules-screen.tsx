import { groupBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '../../components/display/banner';
import { IconTile } from '../../components/display/icon-tile';
import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { Screen, ScrollContent } from '../../components/layout/screen';
import { Section } from '../../components/layout/section-header';
import { StackHeader } from '../../components/navigation/headers';
import { formatMonth } from '../../domain/formatting/date-formats';
import { formatRuleScheme } from '../../domain/formatting/rule-formats';
import { DUE_DATE_RULES, RULES_AS_OF_MONTH } from '../../domain/returns/due-date-rules';
import { DueDateRuleRow } from './due-date-rule-row';
import { LateFeeRulesSection } from './late-fee-rules-section';

export function DueDateRulesScreen(): ReactNode {
  const rulesByScheme = groupBy(DUE_DATE_RULES, ({ scheme }) => formatRuleScheme(scheme));
  return (
    <Screen>
      <StackHeader title="Due date rules" />
      <ScrollContent>
        <Banner
          tone="primary"
          icon="book-open-outline"
          title={`Rules as of ${formatMonth(RULES_AS_OF_MONTH)}`}
          message="A date on a Sunday or holiday does not move. Check the GST portal for later changes."
        />
        {Object.entries(rulesByScheme).map(([schemeTitle, rules]) => (
          <Section key={schemeTitle} title={schemeTitle}>
            <RowCard>
              {rules.map((rule, index) => (
                <DueDateRuleRow key={index} rule={rule} />
              ))}
            </RowCard>
          </Section>
        ))}
        <LateFeeRulesSection />
        <RowCard>
          <ListRow
            leading={<IconTile icon="calendar-arrow-right" />}
            title="Has a date been extended?"
            subtitle="Record it once for every party"
            hasChevron
            onPress={() => router.push('/extensions')}
          />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
