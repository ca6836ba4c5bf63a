import { describe, expect, test } from 'vitest';

import { readCsv } from './read-csv.ts';
import { locomotiveRowSchema, symbolRowSchema } from './row-schemas.ts';

const HEADER = 'reporting_mark,code,origin';
const ROW = 'AMTK,5,"Montréal, QC"';

function readSymbols(content, encoding: BufferEncoding = 'utf8') {
  return readCsv(Buffer.from(content, encoding), symbolRowSchema).map(
    ({ row }) => row
  );
}

function readLocomotive(cells) {
  const content = `reporting_mark,number,build_year,is_heritage\n${cells}`;
  return readCsv(Buffer.from(content), locomotiveRowSchema)[0]?.row;
}

describe('readCsv', () => {
  test.each([
    ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['semicolons', 'reporting_mark;code;origin\nAMTK;5;Montréal, QC'],
    ['tabs', 'reporting_mark\tname\tcode\torigin\nAMTK\t\t5\tMontréal, QC'],
    [
      'semicolons and quoted cells',
      '"reporting_mark";"code";"origin"\n"AMTK";5;"Montréal, QC"',
    ],
    [
      'tabs and a quoted first cell',
      'origin\tname\treporting_mark\tcode\n"Montréal, QC"\t\tAMTK\t5',
    ],
    ['a title above the header', `Amtrak trains,,\n\n${HEADER}\n${ROW}`],
    ['empty rows', `${HEADER}\n,,\n${ROW}\n\n,,\n`],
    ['a repeated header', `${HEADER}\n${HEADER}\n${ROW}`],
    ['spaces around cells', `${HEADER}\n AMTK , 5 , "Montréal, QC" `],
    ['title-case column names', `Reporting Mark,Code,ORIGIN\n${ROW}`],
    ['extra columns', `stops,${HEADER},\n33,${ROW},`],
  ])('reads a file with %s', (_name, content) => {
    expect(readSymbols(content)).toEqual([
      { reportingMark: 'AMTK', code: '5', origin: 'Montréal, QC' },
    ]);
  });

  test('reads UTF-16', () => {
    const [row] = readSymbols(`\uFEFF${HEADER}\r\n${ROW}\r\n`, 'utf16le');
    expect(row?.origin).toBe('Montréal, QC');
  });

  test('refuses text in a legacy encoding', () => {
    expect(() => readSymbols(`${HEADER}\n${ROW}`, 'latin1')).toThrow(
      'Line 2, column origin: Save the file as "CSV UTF-8"'
    );
  });

  test.each([
    ['mark,code\nAMTK,5', 'header row with the columns reporting_mark, code'],
    [`${HEADER},code\n${ROW},6`, 'Line 1, column code: It appears twice'],
    [`${HEADER}\n\nAMTK,,Chicago`, 'Line 3, column code: A value is required'],
    [`${HEADER}\nAMTK,5?,Chicago`, 'Line 2, column code: "5?": Expected 1 to'],
    [`${HEADER}\nAMTK,5,Chicago, IL`, 'Line 2: 4 cells under 3 columns'],
    [`${HEADER}\nAMTK,5,"Chicago\nAMTK,6,`, 'After line 1: Quote Not Closed'],
  ])('names the error in %j', (content, expectedMessage) => {
    expect(() => readSymbols(content)).toThrow(expectedMessage);
  });

  test('expands a range of numbers', () => {
    expect(readLocomotive('NS,98–100')?.number).toEqual(['98', '99', '100']);
  });

  test('refuses a descending range', () => {
    expect(() => readLocomotive('NS,8099-05')).toThrow('Line 2, column number');
  });

  test("reads a spreadsheet's spelling of numbers and booleans", () => {
    expect(readLocomotive('NS,1069.00,2012.0,TRUE')).toMatchObject({
      number: ['1069'],
      buildYear: 2012,
      isHeritage: true,
    });
  });
});
