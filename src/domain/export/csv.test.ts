import { formatCsv } from './csv';

describe('formatCsv', () => {
  it('starts with a byte order mark and a header', () => {
    expect(formatCsv([{ region: 'Façade', radius_px: null }])).toBe('\uFEFFregion,radius_px\r\nFaçade,\r\n');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\n2'])('keeps %j from being a formula', (name) => {
    expect(formatCsv([{ name }])).toContain(`"'${name}"`);
  });

  it('quotes commas, quotes and line breaks', () => {
    expect(formatCsv([{ name: 'a,"b"\nc' }])).toContain('"a,""b""\nc"');
  });

  it('leaves a negative number a number', () => {
    expect(formatCsv([{ error: -2.5 }])).toContain('\r\n-2.5\r\n');
  });

  it('rounds fractions to six digits and keeps integers', () => {
    expect(formatCsv([{ mean: 1 / 3, count: 12_192_768 }])).toContain('0.333333,12192768');
  });
});
