import {
  DEALER_TYPES,
  FILING_FREQUENCIES,
  type FilingFrequency,
} from '../../parties/filing-profiles';
import { isPlaceholder, splitWords } from '../cell-text';

const REGISTRATION_TYPES = [...DEALER_TYPES, 'UNREGISTERED'] as const;
type RegistrationType = (typeof REGISTRATION_TYPES)[number];
type SchemeTerm = RegistrationType | FilingFrequency;

/** A field is absent when the cell does not state it. */
export type StatedScheme = { dealerType?: RegistrationType; filingFrequency?: FilingFrequency };

/** The unabbreviated terms, which identify a scheme even among other text. */
export const SCHEME_WORD_PATTERN = /\b(regular|composition|qrmp|monthly|quarterly)\b/i;

/** Each pattern matches whole words and is tried in order. A pattern without terms is filler. */
const VOCABULARY: [pattern: RegExp, ...terms: SchemeTerm[]][] = [
  [/(un|not|non) ?reg(d|istered)?|non? gst(in)?|ur[dp]|अपंजीकृत/, 'UNREGISTERED'],
  [/consumer|b2c|business none|overseas/, 'UNREGISTERED'],
  [/(non|not|no) ?qrmp/, 'MONTHLY'],
  [/(non|not) ?composition/, 'REGULAR'],
  [/q ?r ?m ?p|क्यूआरएमपी/, 'REGULAR', 'QUARTERLY'],
  [/compos[a-z]*( [1256])?|compo?|compounding|cmp( ?0?8)?|gstr ?4|c/, 'COMPOSITION'],
  [/(कं|कम्)पोज[िी]शन|संयोजन|समाधान/, 'COMPOSITION'],
  [/regul[ae]r|reg|r|normal|business gst|sez|gstr ?1|(gstr ?)?3b/, 'REGULAR'],
  [/नियमित|रेगुलर|रेग्युलर|सामान्य/, 'REGULAR'],
  [/tds|deductor|gstr ?7|टीडीएस/, 'TDS'],
  [/tcs|collector|e(lectronic)? ?commerce|gstr ?8|टीसीएस/, 'TCS'],
  [/isd|input service distributor|gstr ?6|आईएसडी/, 'ISD'],
  [/month(l?y)?|mn?th(ly)?|montly|mly|mon|m|मासिक|मंथली/, 'MONTHLY'],
  [/quar?ter(ly)?|quartely|qr?tr?(ly)?|qly|q|तिमाही|त्रैमासिक/, 'QUARTERLY'],
  [/dealers?|scheme|tax|(tax)?payers?|regd|registered|business|gst|under|levy|unit|developer/],
  [
    /u s 10|operator|filers?|filing|returns?|and|list|of|clients|parties|डीलर|योजना|स्कीम|करदाता|पंजीकृत/,
  ],
];

const PHRASES = VOCABULARY.map(([pattern, ...terms]) => ({
  pattern: new RegExp(` (${pattern.source})(?= )`, 'g'),
  terms,
}));

/**
 * Reads a dealer type, a filing frequency or both, as in "Regular - Qtrly". Returns `undefined` when
 * `cell` has an unknown word or contradicts itself, so "Regular till March" is not read as Regular.
 */
export function parseSchemeCell(cell: string): StatedScheme | undefined {
  if (isPlaceholder(cell)) return {};

  let remainingText = ` ${splitWords(cell).join(' ')} `;
  const foundTerms: SchemeTerm[] = [];
  for (const { pattern, terms } of PHRASES) {
    const textWithoutPhrase = remainingText.replace(pattern, '');
    if (textWithoutPhrase !== remainingText) foundTerms.push(...terms);
    remainingText = textWithoutPhrase;
  }

  const dealerTypes = REGISTRATION_TYPES.filter((type) => foundTerms.includes(type));
  const frequencies = FILING_FREQUENCIES.filter((frequency) => foundTerms.includes(frequency));
  if (remainingText !== ' ' || dealerTypes.length > 1 || frequencies.length > 1) return undefined;
  return { dealerType: dealerTypes[0], filingFrequency: frequencies[0] };
}
