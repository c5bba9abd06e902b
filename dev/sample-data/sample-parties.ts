import { calculateCheckCharacter } from '../../src/domain/parties/gstin';
import { DEFAULT_PARTY_VALUES, type PartyValues } from '../../src/domain/parties/party';

const QUARTERLY: Partial<PartyValues> = { filingFrequency: 'QUARTERLY' };
const COMPOSITION: Partial<PartyValues> = {
  dealerType: 'COMPOSITION',
  filingFrequency: null,
  optionalReturnTypes: ['GSTR4'],
};

/** `gstinPrefix` is a GSTIN without its check character. */
function buildSampleParty(
  name: string,
  gstinPrefix: string | null,
  overrides: Partial<PartyValues> = {},
): PartyValues {
  const gstin = gstinPrefix && gstinPrefix + calculateCheckCharacter(gstinPrefix);
  return { ...DEFAULT_PARTY_VALUES, name, gstin, ...overrides };
}

/** Every name, GSTIN and contact detail is made up. */
export const SAMPLE_PARTIES: PartyValues[] = [
  buildSampleParty('Konkan Spice Traders', '27AAQFK8832L1Z', {
    mobileNumber: '9876543210',
    email: 'accounts@konkanspice.example',
    turnoverBand: 'UP_TO_1_5_CRORE',
    notes: 'Sends bills after the 5th. Bank statement comes from the Vashi branch.',
  }),
  buildSampleParty('Annapurna Sweets', '27AAKFA5120M1Z', {
    ...COMPOSITION,
    mobileNumber: '9876543211',
  }),
  buildSampleParty('Blue Hill Stationers', '27AAVFB9043C1Z', QUARTERLY),
  buildSampleParty('Chenab Textiles', '03AALFC5590J1Z', QUARTERLY),
  buildSampleParty('Coastal Freight Co', '27AAICC4467H1Z', {
    optionalReturnTypes: ['GSTR9', 'GSTR9C'],
    turnoverBand: 'ABOVE_5_CRORE',
  }),
  buildSampleParty('Deccan Auto Parts', '27AAECD7741K1Z', { mobileNumber: '9876543212' }),
  buildSampleParty('Everest Xerox', null, COMPOSITION),
  buildSampleParty('Firozabad Glass House', '09AAFFF2876B1Z', QUARTERLY),
  buildSampleParty('Godavari Agro Foods', '27AAGCG2954R1Z', { optionalReturnTypes: ['GSTR9'] }),
  buildSampleParty('Hampi Handicrafts', '29AAHFH6619N1Z', { optionalReturnTypes: ['LUT'] }),
  buildSampleParty('Indigo Looms LLP', '24AAHFI3308P1Z', { email: 'gst@indigolooms.example' }),
  buildSampleParty('Janata Footwear', '27AAJFJ7052E1Z', COMPOSITION),
  buildSampleParty('Kaveri Medicals', '29AAOFK6215B1Z', { mobileNumber: '9876543213' }),
  buildSampleParty('Lonavala Chikki Mart', '27AALFL1934Q1Z', COMPOSITION),
  buildSampleParty('Malabar Tiles', '32AAWFM1876E1Z', QUARTERLY),
  buildSampleParty('Meridian Software', '27AAMCM4410D1Z', {
    optionalReturnTypes: ['GSTR9', 'LUT'],
  }),
  buildSampleParty('Nashik Water Works', '27NSKN04521C1D', {
    dealerType: 'TDS',
    filingFrequency: null,
  }),
  buildSampleParty('Nilgiri Tea House', '33AANFN8127G1Z'),
  buildSampleParty('Omkar Plastics', '27AAOFO3365T1Z'),
  buildSampleParty('Pearl Opticals', '36AAPFP5508A1Z', {
    ...QUARTERLY,
    optionalReturnTypes: ['IFF'],
  }),
  buildSampleParty('Rangoli Paints', '27AARFR2291F1Z'),
  buildSampleParty('Ratna Jewellers', '27AARFR9874K1Z'),
  buildSampleParty('Sahyadri Steel Works', '27AASCS6740M1Z', { mobileNumber: '9876543214' }),
  buildSampleParty('Sunrise Tours', '27AASFS1183H1Z'),
  buildSampleParty('Tapti Packaging', '24AATFT4096L1Z'),
  buildSampleParty('Udupi Tiffin Room', '29AAUFU7731C1Z', COMPOSITION),
  buildSampleParty('Vasant Kirana', '27AAVPV2648J1Z', COMPOSITION),
  buildSampleParty('Warli Furniture', '27AAWFW8519P1Z', QUARTERLY),
  buildSampleParty('Yamuna Electricals', '07AAYFY3072R1Z', QUARTERLY),
  buildSampleParty('Zenith Engineering', '27AAZCZ5987B1Z'),
];

const NAME_PREFIXES =
  'Ajanta Bharat Chetak Dhruv Ellora Ganga Himalaya Jyoti Kesar Laxmi Mayur Narmada Orchid Prabhat Radha Sagar Triveni Utkal Vijay Yash'.split(
    ' ',
  );
const NAME_SUFFIXES =
  'Hardware Textiles Medicals Electricals Ceramics Traders Printers Motors Foods Agencies'.split(
    ' ',
  );
const STATE_CODES = ['27', '29', '24', '07', '33', '09', '27'];
const SCHEME_CYCLE = [{}, {}, QUARTERLY, {}, COMPOSITION, {}, {}, QUARTERLY, {}, {}, COMPOSITION];

/** Generates parties with distinct names and GSTINs: about 64% monthly, 18% QRMP, 18% Composition. */
export function generateSampleParties(partyCount: number): PartyValues[] {
  return Array.from({ length: partyCount }, (_value, index) => {
    const prefix = NAME_PREFIXES[index % NAME_PREFIXES.length];
    const suffixIndex = Math.floor(index / NAME_PREFIXES.length);
    const suffix = NAME_SUFFIXES[suffixIndex % NAME_SUFFIXES.length];
    const unitNumber = Math.floor(suffixIndex / NAME_SUFFIXES.length) + 1;
    const name =
      unitNumber === 1 ? `${prefix} ${suffix}` : `${prefix} ${suffix} Unit ${unitNumber}`;
    const gstinPrefix = `${STATE_CODES[index % STATE_CODES.length]}AABFS${String(index).padStart(4, '0')}K1Z`;
    return buildSampleParty(name, gstinPrefix, SCHEME_CYCLE[index % SCHEME_CYCLE.length]);
  });
}
