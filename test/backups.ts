import { parseBackup } from '../src/domain/backup/parse-backup';
import { serializeBackup } from '../src/services/backup/serialize-backup';

export function buildBackupTask({
  returnType = 'GSTR1',
  periodLabel = '2027-04',
  statutoryDueDate = '2027-05-11',
  ...details
} = {}) {
  return [returnType, periodLabel, statutoryDueDate, '2027-05-01T04:30:00.000Z', details];
}

export function buildBackupParty(overrides = {}) {
  return {
    id: 'party-1',
    name: 'Kaveri Medicals',
    gstin: null,
    stateCode: null,
    active: true,
    filingProfiles: [{ dealerType: 'REGULAR', filingFrequency: 'MONTHLY', startMonth: null }],
    optionalReturns: [],
    trackingStartDate: '2027-05-01',
    deactivationDate: null,
    turnoverBand: null,
    mobileNumber: null,
    email: null,
    notes: '',
    createdAt: '2027-05-01T04:30:00.000Z',
    updatedAt: '2027-05-01T04:30:00.000Z',
    tasks: [buildBackupTask()],
    ...overrides,
  };
}

/** Builds a valid backup of one party, Kaveri Medicals, exported on 2 May 2027 at 10:00 IST. */
export function buildBackup(overrides = {}) {
  return {
    format: 'gst-compliance-tracker-backup',
    formatVersion: 1,
    exportedAt: '2027-05-02T04:30:00.000Z',
    settings: {
      appearance: 'SYSTEM',
      autoPrune: false,
      briefingEnabled: true,
      leadTimeDays: null,
      isOverdueFollowUpEnabled: false,
      messageLanguage: 'ENGLISH',
      messageTemplates: {},
      hasAnsweredAlertOffer: true,
      gstr4PromptDismissalYear: null,
    },
    extensions: [],
    reminders: [],
    parties: [buildBackupParty()],
    ...overrides,
  };
}

/** Returns the data of `context` as it is after writing and reading a backup file. */
export function createBackup(context) {
  return parseBackup(serializeBackup(context));
}

export function listPartyNames(context) {
  return context.sqlite.selectRows('select name from parties order by name', []).flat();
}
