import type { ExtensionValues } from '../../src/domain/returns/extensions';
import { saveExtension } from '../../src/services/extensions/save-extension';
import { createParties } from '../../src/services/parties/save-party';
import { DEFAULT_PARTY_VALUES } from '../../src/domain/parties/party';
import { createSamplePractice } from '../sample-data/sample-practice';
import type { ScenarioContext } from '../sample-data/scenario';

const EXTENSIONS: ExtensionValues[] = [
  {
    returnType: 'GSTR1',
    periodLabel: '2023-04',
    extendedDueDate: '2023-05-31',
    scope: { kind: 'STATES', stateCodes: ['14'] },
    notificationNumber: '11/2023',
  },
  {
    returnType: 'GSTR3B',
    periodLabel: '2025-Q2',
    extendedDueDate: '2025-10-25',
    scope: { kind: 'ALL' },
    notificationNumber: '17/2025',
  },
  {
    returnType: 'GSTR3B',
    periodLabel: '2026-03',
    extendedDueDate: '2026-04-21',
    scope: { kind: 'ALL' },
    notificationNumber: '01/2026',
  },
];

/** The sample practice with three past extensions and one party that has no state. */
export default function setUpScenario(context: ScenarioContext): void {
  createSamplePractice(context);
  createParties(context, [{ ...DEFAULT_PARTY_VALUES, name: 'Quick Stitch Tailors' }]);
  for (const values of EXTENSIONS) {
    saveExtension(context, { extensionId: context.generateId(), values });
  }
}
