import { findState, getQuarterlyGstr3bDueDay } from './states';

describe.each([
  ['01', 'Jammu and Kashmir', 24],
  ['02', 'Himachal Pradesh', 24],
  ['03', 'Punjab', 24],
  ['04', 'Chandigarh', 24],
  ['05', 'Uttarakhand', 24],
  ['06', 'Haryana', 24],
  ['07', 'Delhi', 24],
  ['08', 'Rajasthan', 24],
  ['09', 'Uttar Pradesh', 24],
  ['10', 'Bihar', 24],
  ['11', 'Sikkim', 24],
  ['12', 'Arunachal Pradesh', 24],
  ['13', 'Nagaland', 24],
  ['14', 'Manipur', 24],
  ['15', 'Mizoram', 24],
  ['16', 'Tripura', 24],
  ['17', 'Meghalaya', 24],
  ['18', 'Assam', 24],
  ['19', 'West Bengal', 24],
  ['20', 'Jharkhand', 24],
  ['21', 'Odisha', 24],
  ['22', 'Chhattisgarh', 22],
  ['23', 'Madhya Pradesh', 22],
  ['24', 'Gujarat', 22],
  ['25', 'Daman and Diu', 22],
  ['26', 'Dadra and Nagar Haveli and Daman and Diu', 22],
  ['27', 'Maharashtra', 22],
  ['28', 'Andhra Pradesh (before division)', 22],
  ['29', 'Karnataka', 22],
  ['30', 'Goa', 22],
  ['31', 'Lakshadweep', 22],
  ['32', 'Kerala', 22],
  ['33', 'Tamil Nadu', 22],
  ['34', 'Puducherry', 22],
  ['35', 'Andaman and Nicobar Islands', 22],
  ['36', 'Telangana', 22],
  ['37', 'Andhra Pradesh', 22],
  ['38', 'Ladakh', 24],
  ['97', 'Other Territory', 22],
  ['99', 'Centre Jurisdiction', 22],
])('state code %s', (stateCode, expectedName, expectedDueDay) => {
  it(`is ${expectedName}`, () => {
    expect(findState(stateCode).name).toBe(expectedName);
  });

  it(`files the quarterly GSTR-3B on day ${expectedDueDay}`, () => {
    expect(getQuarterlyGstr3bDueDay(stateCode)).toBe(expectedDueDay);
  });
});
