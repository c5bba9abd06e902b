import { parseSchemeCell } from './scheme-cell';

describe('parseSchemeCell', () => {
  it.each([
    ['Reg.', 'REGULAR'],
    ['Normal taxpayer', 'REGULAR'],
    ['business_gst', 'REGULAR'],
    ['Registered Business - Regular', 'REGULAR'],
    ['नियमित', 'REGULAR'],
    ['Non-composition', 'REGULAR'],
    ['Comp', 'COMPOSITION'],
    ['Composition 1%', 'COMPOSITION'],
    ['Composite', 'COMPOSITION'],
    ['CMP-08', 'COMPOSITION'],
    ['business_registered_composition', 'COMPOSITION'],
    ['कंपोज़िशन', 'COMPOSITION'],
    ['Tax Deductor', 'TDS'],
    ['E-commerce operator', 'TCS'],
    ['Tax Collector (Electronic Commerce Operator)', 'TCS'],
    ['Input Service Distributor (ISD)', 'ISD'],
    ['Unregistered/Consumer', 'UNREGISTERED'],
    ['Un-registered', 'UNREGISTERED'],
    ['business_none', 'UNREGISTERED'],
  ])('reads %s as the dealer type %s', (cell, dealerType) => {
    expect(parseSchemeCell(cell)).toEqual({ dealerType });
  });

  it.each([
    ['M', 'MONTHLY'],
    ['Non-QRMP', 'MONTHLY'],
    ['मासिक', 'MONTHLY'],
    ['Q', 'QUARTERLY'],
    ['Qtrly', 'QUARTERLY'],
    ['Quaterly', 'QUARTERLY'],
    ['तिमाही', 'QUARTERLY'],
  ])('reads %s as only the frequency %s', (cell, filingFrequency) => {
    expect(parseSchemeCell(cell)).toEqual({ filingFrequency });
  });

  it.each(['QRMP', 'Regular - Quarterly', 'Reg (Q)'])('reads %s as a whole scheme', (cell) => {
    expect(parseSchemeCell(cell)).toEqual({ dealerType: 'REGULAR', filingFrequency: 'QUARTERLY' });
  });

  it.each(['', 'N/A', 'Registered'])('reads no scheme from %j', (cell) => {
    expect(parseSchemeCell(cell)).toEqual({});
  });

  it.each(['Company', 'Irregular', 'Regular/Composition', 'Regular till March'])(
    'does not recognize %s',
    (cell) => {
      expect(parseSchemeCell(cell)).toBeUndefined();
    },
  );
});
