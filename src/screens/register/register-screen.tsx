import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/buttons/icon-button';
import { FilterChips } from '../../components/inputs/filter-chips';
import { Screen } from '../../components/layout/screen';
import { StackHeader } from '../../components/navigation/headers';
import { ProgressDialog } from '../../components/overlays/progress-dialog';
import { getFinancialYearStartYear } from '../../domain/calendar/periods';
import { RETURN_TYPE_LABELS, type GstReturnType } from '../../domain/returns/return-types';
import { getFilingMonth } from '../../domain/tasks/register';
import { useRegisterReturnTypes } from '../../query-hooks/register';
import { useExportRegister } from '../../query-hooks/sheet-exports';
import { useToday } from '../../query-hooks/today';
import { spacing } from '../../theme/tokens';
import { EmptyRegister } from './empty-register';
import { RegisterGrid } from './register-grid';
import { RegisterLegend } from './register-legend';
import { YearStepper } from './year-stepper';

export function RegisterScreen(): ReactNode {
  const today = useToday();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const [startYear, setStartYear] = useState(getFinancialYearStartYear(getFilingMonth(today)));
  const [selectedType, setSelectedType] = useState<GstReturnType>('GSTR3B');
  const returnTypes = useRegisterReturnTypes(startYear);
  const returnType = returnTypes?.includes(selectedType) ? selectedType : returnTypes?.[0];
  const registerExport = useExportRegister();

  return (
    <Screen>
      <StackHeader title="Filing register">
        {returnType && (
          <IconButton
            icon="share-variant-outline"
            label="Export to Excel"
            onPress={() => registerExport.mutate({ returnType, startYear })}
          />
        )}
      </StackHeader>
      <View style={[styles.content, { paddingBottom }]}>
        <YearStepper startYear={startYear} onChange={setStartYear} />
        {returnTypes?.length === 0 && (
          <EmptyRegister startYear={startYear} onChangeYear={setStartYear} />
        )}
        {returnTypes && returnType && (
          <>
            <FilterChips
              label="Return"
              options={returnTypes.map((value) => ({ value, label: RETURN_TYPE_LABELS[value] }))}
              value={returnType}
              onChange={setSelectedType}
            />
            <RegisterGrid
              key={`${returnType} ${startYear}`}
              returnType={returnType}
              startYear={startYear}
            />
            <RegisterLegend />
          </>
        )}
      </View>
      {registerExport.isPending && <ProgressDialog title="Preparing the register" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
