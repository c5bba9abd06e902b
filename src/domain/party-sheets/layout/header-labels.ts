import { uniq } from 'es-toolkit';

import { splitWords } from '../cell-text';
import { findGstin } from '../cell-values/gstin-cell';
import type { SheetField } from '../sheet-fields';

type LabelRule = {
  field: SheetField;
  /** Matches the result of `toLabelKey`. */
  pattern: RegExp;
  /** Sheets also use the label for other data, so the column's values must confirm the field. */
  isAmbiguous?: boolean;
};

/** A lower `rank` is the better label for `field`. */
type LabelMatch = Omit<LabelRule, 'pattern'> & { rank: number };

/** Of a field's rules, the earlier one is preferred: Trade name, then Name, then Legal name. */
// prettier-ignore
const LABEL_RULES: LabelRule[] = [
  { field: 'name', pattern: /^(trade|trading|display|firm|business|shop)name?$|^name(firm|business|shop|concern)$|^(फर्म|दुकान|व्यापार)नाम$/ },
  { field: 'name', pattern: /^(party|dealer|taxpayer|firm)+name$|^name(party|dealer|taxpayer|firm)+$/ },
  { field: 'name', pattern: /^(company|organi[sz]ation)name$|^namecompany$/ },
  { field: 'name', pattern: /^(party)?(names?|naam)$|^(party|व्यापारी|कंपनी)?नाम$/ },
  { field: 'name', pattern: /^(party|particulars)$/, isAmbiguous: true },
  { field: 'name', pattern: /^(trade(name)?)?(legal|registered)(name|trade|business)+$|^lgnm$/ },
  { field: 'name', pattern: /^(firm|company|dealer|taxpayer|account(name)?)$/, isAmbiguous: true },
  { field: 'gstin', pattern: /^(party)?(gstin|gstn|gsttin|gstidentification)(uin|gstin)?$/ },
  { field: 'gstin', pattern: /^(party)?gst(in)?(reg|regn|registration)?(no|num|number|id)$|^जीएसटी(आईएन|एन|नंबर|नं|संख्या)$/ },
  { field: 'gstin', pattern: /gst(in|no|num)|^(gst|जीएसटी)$/, isAmbiguous: true },
  { field: 'dealerType', pattern: /^(gst)?(dealer|registration|regn?|taxpayer)(type|category)|^type(dealer|registration|taxpayer)|^(डीलर|पंजीकरण|करदाता|व्यापारी)प्रकार$/ },
  { field: 'dealerType', pattern: /^gst(treatment|category|scheme)$|^(regular(or)?)?composition(dealer|scheme)?$/ },
  { field: 'filingFrequency', pattern: /^(gstr)?3b/, isAmbiguous: true },
  { field: 'filingFrequency', pattern: /^(gst|gstr1|gstr3b)?(return)?(filing)?(frequency|freq|periodicity)|^(monthly(or)?)?quarterly$|^qrmp|आवृत्ति$/ },
  { field: 'dealerType', pattern: /(type|category|scheme|registration|प्रकार|श्रेणी|योजना)$/, isAmbiguous: true },
  { field: 'filingFrequency', pattern: /^(gst|return|filing|period|cycle|mq|अवधि)+$/, isAmbiguous: true },
  { field: 'state', pattern: /^(gst|billing)?state(ut|name|code)*$|^राज्य(नाम|कोड)?$/ },
  { field: 'state', pattern: /^place(supply|contact)/, isAmbiguous: true },
  { field: 'mobileNumber', pattern: /^(party|registered|contact)?(mobile|mob|mo|cell|whatsapp)+(phone)?(no|num|number)?1?$|^मोबाइल/ },
  { field: 'mobileNumber', pattern: /^(phone|ph)(no|number)?$|^contact(no|number)$|^फोन/ },
  { field: 'mobileNumber', pattern: /^(contact|telephone|tel|संपर्क)$/, isAmbiguous: true },
  { field: 'email', pattern: /^(party|registered|contact)?e?mail(id|address)?1?$|^ईमेल/ },
  { field: 'notes', pattern: /^(notes?|remarks?|comments?|टिप्पणी|नोट|नोट्स)+$/ },
  { field: 'active', pattern: /^(is)?(active|inactive|cancelled)+(status)?$|^सक्रिय$/ },
  { field: 'active', pattern: /^(party|gst|gstin|registration)?status$|^स्थिति$/, isAmbiguous: true },
];

const FILLER_WORDS = ['of', 'the', 's', 'का', 'की', 'के'];
const PARTY_SYNONYM_PATTERN =
  /^((client|customer|vendor|supplier|assessee|ledger)s?|parties|entity|पार्टी|ग्राहक|क्लाइंट)/;
const CREDENTIAL_PATTERN =
  /pass(word|wd|code|phrase|key)|user(name|id)|log ?in|\b(pass|p ?wd?|pswd?|user|credentials?|otp|pin|secret)\b|^((gst|portal) )?id$|पासवर्ड|यूजर|लॉगिन/;
/** Columns whose values can look like a field's: a city like a state, a fee cycle like a frequency. */
const UNRELATED_PATTERN =
  /\b(address|city|district|country|pan|tan|aadhaa?r|bank|account (no|number|type)|a c|ifsc|fees?|billing|payment|amount|turnover|tds|itr|dsc|date|group|staff|assigned|invoice|voucher|old|previous|gender|grade|d c|dr cr|(s|sr|sl|serial) no)\b|पता|शहर/;

function splitLabel(label: string): string[] {
  return splitWords(label.replace(/([a-z])([A-Z])/g, '$1 $2'));
}

/** Converts "Name of the Client (required)" to "nameparty". */
function toLabelKey(label: string): string {
  return splitLabel(label.replace(/\([^()]*\)|\bas per .*/gi, ' '))
    .filter((word) => !FILLER_WORDS.includes(word))
    .map((word) => word.replace(PARTY_SYNONYM_PATTERN, 'party'))
    .join('');
}

export function isCredentialLabel(label: string): boolean {
  return CREDENTIAL_PATTERN.test(splitLabel(label).join(' '));
}

/** Whether `label` names data that the app does not import. */
export function isUnrelatedLabel(label: string): boolean {
  return isCredentialLabel(label) || UNRELATED_PATTERN.test(splitLabel(label).join(' '));
}

/** Lists the fields that `label` can name, best first. */
export function listLabelMatches(label: string): LabelMatch[] {
  if (label === '' || isCredentialLabel(label) || findGstin(label)) return [];
  const key = toLabelKey(label);
  const matches = LABEL_RULES.flatMap(({ pattern, field, isAmbiguous }, rank) =>
    pattern.test(key) ? [{ field, isAmbiguous, rank }] : [],
  );
  return matches.filter(({ isAmbiguous }) => !(isAmbiguous && isUnrelatedLabel(label)));
}

/** Lists the distinct fields that `labels` name. */
export function listLabelledFields(labels: string[]): SheetField[] {
  return uniq(labels.flatMap((label) => listLabelMatches(label)[0]?.field ?? []));
}

/** Whether `label` names a person connected with the party, such as its contact. */
export function isPersonLabel(label: string): boolean {
  return /contact|person|proprietor|owner|signatory|accountant/i.test(label);
}

export function isKnownLabel(label: string): boolean {
  return listLabelMatches(label).length > 0 || isUnrelatedLabel(label);
}
