import { capitalize } from 'es-toolkit';

import { selectPartiesByName } from '../../database/sheet-queries';
import { toIsoMonth } from '../../domain/calendar/dates';
import {
  DEALER_TYPE_LABELS,
  getProfileInForce,
  type FilingScheme,
} from '../../domain/parties/filing-profiles';
import type { Party } from '../../domain/parties/party';
import { findState } from '../../domain/parties/states';
import { SHEET_FIELD_LABELS as LABELS } from '../../domain/party-sheets/sheet-fields';
import { getToday, type ServiceContext } from '../service-context';
import { createDateCell, shareWorkbook, type WorkbookColumn } from './share-workbook';

type PartyColumn = WorkbookColumn<Party & FilingScheme>;

const SHEET_NAME = 'Parties';

const IMPORTABLE_COLUMNS: PartyColumn[] = [
  { title: LABELS.name, width: 32, getCell: ({ name }) => name },
  { title: LABELS.gstin, width: 20, getCell: ({ gstin }) => gstin },
  { title: LABELS.dealerType, width: 14, getCell: (party) => DEALER_TYPE_LABELS[party.dealerType] },
  {
    title: LABELS.filingFrequency,
    width: 16,
    getCell: ({ filingFrequency }) => filingFrequency && capitalize(filingFrequency),
  },
  { title: LABELS.state, width: 20, getCell: ({ stateCode }) => findState(stateCode)?.name },
  { title: LABELS.mobileNumber, width: 14, getCell: ({ mobileNumber }) => mobileNumber },
  { title: LABELS.email, width: 30, getCell: ({ email }) => email },
  { title: LABELS.notes, width: 40, getCell: ({ notes }) => notes },
  { title: LABELS.active, width: 8, getCell: ({ active }) => (active ? 'Yes' : 'No') },
];

const TRACKING_START_COLUMN: PartyColumn = {
  title: 'Tracked since',
  width: 14,
  getCell: ({ trackingStartDate }) => createDateCell(trackingStartDate),
};

/** Exports every party with the scheme that is in force this month. */
export function exportPartyList(context: ServiceContext): Promise<void> {
  const today = getToday(context);
  return shareWorkbook(context, {
    title: `GST parties ${today}`,
    sheetName: SHEET_NAME,
    columns: [...IMPORTABLE_COLUMNS, TRACKING_START_COLUMN],
    rows: selectPartiesByName(context.database).map((party) => ({
      ...party,
      ...getProfileInForce(party.filingProfiles, toIsoMonth(today)),
    })),
  });
}

export function exportPartyTemplate(context: ServiceContext): Promise<void> {
  return shareWorkbook(context, {
    title: 'GST parties template',
    sheetName: SHEET_NAME,
    columns: IMPORTABLE_COLUMNS,
    rows: [],
  });
}
