import type { Period } from '../domain/calendar/periods';
import type { HistoryYear } from '../domain/tasks/history-export';
import type { RegisterScope } from '../domain/tasks/register';
import { exportHistory, listHistoryYears } from '../services/sheet-exports/export-history';
import { exportPartyList, exportPartyTemplate } from '../services/sheet-exports/export-party-list';
import { exportRegister } from '../services/sheet-exports/export-register';
import { useServiceMutation, type ServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

const EXPORT_OPTIONS = { isLongRunning: true, errorMessage: 'Could not export, try again' };

export function useHistoryYears(): HistoryYear[] | undefined {
  return useServiceQuery(['history-years'], listHistoryYears);
}

export function useExportHistory(): ServiceMutation<Period> {
  return useServiceMutation(exportHistory, EXPORT_OPTIONS);
}

export function useExportPartyList(): ServiceMutation<void> {
  return useServiceMutation(exportPartyList, EXPORT_OPTIONS);
}

export function useExportPartyTemplate(): ServiceMutation<void> {
  return useServiceMutation(exportPartyTemplate, EXPORT_OPTIONS);
}

export function useExportRegister(): ServiceMutation<RegisterScope> {
  return useServiceMutation(exportRegister, EXPORT_OPTIONS);
}
