import type { IsoMonth } from '../../src/domain/calendar/dates';
import {
  DEFAULT_PARTY_VALUES,
  getPartyValues,
  type Party,
  type PartyValues,
} from '../../src/domain/parties/party';
import { editParty } from '../../src/services/parties/edit-party';
import { saveParty } from '../../src/services/parties/save-party';
import { skipOnboarding } from '../sample-data/sample-practice';
import { SCENARIO_NOW, type ScenarioContext } from '../sample-data/scenario';

const LONGEST_NAME =
  'Shree Siddhivinayak Agricultural Produce Marketing and Cold Storage Co-operative';

function addParty(context: ScenarioContext, values: Partial<PartyValues>): Party {
  return saveParty(context, {
    partyId: context.generateId(),
    values: { ...DEFAULT_PARTY_VALUES, ...values },
  });
}

function changeToComposition(context: ScenarioContext, party: Party, startMonth: IsoMonth): void {
  saveParty(context, {
    partyId: party.id,
    values: { ...getPartyValues(party), dealerType: 'COMPOSITION', filingFrequency: null },
    profileChange: { kind: 'SCHEME_CHANGE', startMonth },
  });
}

/** Unusual names, the rarer dealer types, scheme changes and a long-inactive party. */
export default function setUpScenario(context: ScenarioContext): void {
  skipOnboarding(context);
  context.clock.setNow('2026-10-25T11:00');
  const inactiveParty = addParty(context, { name: 'Monsoon Umbrellas' });
  editParty(context, { partyId: inactiveParty.id, values: { active: false } });

  context.clock.setNow(SCENARIO_NOW);
  const changedParty = addParty(context, {
    name: LONGEST_NAME,
    gstin: '27AAKFA5120M1ZE',
    email: 'accounts.department@siddhivinayak-cold-storage.example',
  });
  changeToComposition(context, changedParty, '2026-04');
  addParty(context, { name: 'श्री गणेश किराना स्टोर्स', notes: 'बिल हर महीने की 7 तारीख को आते हैं।' });
  addParty(context, { name: 'Bazaar Online', dealerType: 'TCS', filingFrequency: null });
  addParty(context, { name: 'Vindhya Head Office', dealerType: 'ISD', filingFrequency: null });
  addParty(context, { name: 'Dormant Ventures', active: false });

  const changingParty = addParty(context, { name: 'Kaveri Medicals', gstin: '29AAOFK6215B1ZD' });
  changeToComposition(context, changingParty, '2027-04');
}
