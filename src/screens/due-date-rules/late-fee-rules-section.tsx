import type { ReactNode } from 'react';

import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { Section } from '../../components/layout/section-header';
import { formatFeeRate } from '../../domain/formatting/fee-formats';
import { formatList } from '../../domain/formatting/text-formats';
import {
  ANNUAL_INTEREST_PERCENT,
  INTEREST_RETURN_TYPES,
  LATE_FEE_RULES,
} from '../../domain/returns/late-fees';
import { RETURN_TYPE_LABELS, type GstReturnType } from '../../domain/returns/return-types';

function formatReturnTypes(returnTypes: GstReturnType[]): string {
  return formatList(returnTypes.map((returnType) => RETURN_TYPE_LABELS[returnType]));
}

export function LateFeeRulesSection(): ReactNode {
  return (
    <Section title="Late fees and interest">
      <RowCard>
        {LATE_FEE_RULES.map(({ returnTypes, standardRate, nilRate }) => (
          <ListRow
            key={returnTypes.join()}
            title={formatReturnTypes(returnTypes)}
            subtitle={`${formatFeeRate(standardRate)}\nNil return: ${formatFeeRate(nilRate)}`}
          />
        ))}
        <ListRow
          title={formatReturnTypes(INTEREST_RETURN_TYPES)}
          subtitle={`${ANNUAL_INTEREST_PERCENT}% interest a year on tax paid late`}
        />
      </RowCard>
    </Section>
  );
}
