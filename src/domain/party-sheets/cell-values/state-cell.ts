import { findState, STATES, type StateCode } from '../../parties/states';
import { splitWords } from '../cell-text';

/** Abbreviations, former names, common misspellings and Hindi names. */
const STATE_ALIASES: Record<StateCode, string[]> = {
  '01': ['JK', 'जम्मू और कश्मीर'],
  '02': ['HP', 'Himachal', 'हिमाचल प्रदेश'],
  '03': ['PB', 'Panjab', 'पंजाब'],
  '04': ['CH', 'चंडीगढ़'],
  '05': ['UK', 'UA', 'Uttaranchal', 'Uttrakhand', 'उत्तराखंड'],
  '06': ['HR', 'Hariyana', 'हरियाणा'],
  '07': ['DL', 'New Delhi', 'NCT of Delhi', 'दिल्ली', 'नई दिल्ली'],
  '08': ['RJ', 'Raj', 'राजस्थान'],
  '09': ['UP', 'उत्तर प्रदेश'],
  '10': ['BR', 'बिहार'],
  '11': ['SK', 'सिक्किम'],
  '12': ['AR', 'Arunachal', 'अरुणाचल प्रदेश'],
  '13': ['NL', 'नागालैंड'],
  '14': ['MN', 'मणिपुर'],
  '15': ['MZ', 'मिज़ोरम'],
  '16': ['TR', 'त्रिपुरा'],
  '17': ['ML', 'मेघालय'],
  '18': ['AS', 'असम'],
  '19': ['WB', 'पश्चिम बंगाल'],
  '20': ['JH', 'झारखंड'],
  '21': ['OD', 'OR', 'Orissa', 'ओडिशा', 'उड़ीसा'],
  '22': ['CG', 'CT', 'Chattisgarh', 'Chhatisgarh', 'छत्तीसगढ़'],
  '23': ['MP', 'मध्य प्रदेश'],
  '24': ['GJ', 'Guj', 'Gujrat', 'गुजरात'],
  '26': ['DN', 'DD', 'DH', 'DNH', 'Dadra and Nagar Haveli', 'दादरा और नगर हवेली'],
  '27': ['MH', 'Mah', 'Maharastra', 'महाराष्ट्र'],
  '29': ['KA', 'Karnatak', 'कर्नाटक'],
  '30': ['GA', 'गोवा'],
  '31': ['LD', 'लक्षद्वीप'],
  '32': ['KL', 'Kerela', 'केरल'],
  '33': ['TN', 'तमिलनाडु'],
  '34': ['PY', 'Pondicherry', 'पुडुचेरी'],
  '35': ['AN', 'Andaman and Nicobar', 'अंडमान और निकोबार'],
  '36': ['TS', 'TG', 'Telengana', 'तेलंगाना'],
  '37': ['AP', 'AD', 'Andhra', 'Andhra Pradesh (New)', 'आंध्र प्रदेश'],
  '38': ['LA', 'लद्दाख'],
};

function toLookupKey(text: string): string {
  return splitWords(text)
    .filter((word) => word !== 'and' && word !== 'और')
    .join('');
}

const STATE_CODES_BY_KEY = new Map(
  STATES.flatMap(({ code, name }) =>
    [name, ...(STATE_ALIASES[code] ?? [])].map((alias) => [toLookupKey(alias), code] as const),
  ),
);

const NUMBER_PATTERN = /\d+(\.0+)?/;

/** Reads "MH", "27" or "27-Maharashtra". Returns `undefined` when the code and the name disagree. */
export function parseStateCell(cell: string): StateCode | undefined {
  const nameKey = toLookupKey(cell.replace(NUMBER_PATTERN, ''));
  const codeOfName = STATE_CODES_BY_KEY.get(nameKey);
  const numberText = NUMBER_PATTERN.exec(cell)?.[0];
  if (numberText === undefined) return codeOfName;

  const code = findState(String(Number(numberText)).padStart(2, '0'))?.code;
  return nameKey === '' || codeOfName === code ? code : undefined;
}
