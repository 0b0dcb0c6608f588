import { parseTrajectory } from '../../../scripts/support/trajectoryCsv';

const HEADER = 'timestamp_s,px,py,pz,qx,qy,qz,qw';
const FIRST_ROW = '0.5,1,2,-3,0,0,0,1';
const CLEAN_TEXT = `${HEADER}\n${FIRST_ROW}\n0.75,1.5,2,-3,0,0.6,0,0.8\n`;

test.each([
  ['clean text', CLEAN_TEXT],
  ['a byte order mark and CRLF', `\uFEFF${CLEAN_TEXT.replaceAll('\n', '\r\n')}`],
  ['semicolons and decimal commas', CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['spaces and upper case', CLEAN_TEXT.replaceAll(',', ' , ').toUpperCase()],
  ['a title and empty rows', `Take 1, lobby\n\n${CLEAN_TEXT},,,,,,,\n\n`],
  ['an additional column', CLEAN_TEXT.replaceAll(/^(?=.)/gm, 'note,')],
])('reads %s', (_, text) => {
  expect(parseTrajectory(text)).toMatchObject([
    { timestampSeconds: 0.5, position: [1, 2, -3], rotation: [0, 0, 0, 1], trackingState: 'normal' },
    { timestampSeconds: 0.75, position: [1.5, 2, -3], rotation: [0, 0.6, 0, 0.8], trackingState: 'normal' },
  ]);
});

test.each([
  ['1,abc,2,3,0,0,0,1', 'line 3: px must be a finite number, got "abc"'],
  ['1,1,,3,0,0,0,1', 'line 3: py must be a finite number, got ""'],
  ['1,1,2,Infinity,0,0,0,1', 'line 3: pz must be a finite number, got "Infinity"'],
  ['0.5,1,2,3,0,0,0,1', 'line 3: timestamp_s must be greater than 0.5, got 0.5'],
  ['1,1,2,3,0,0,0,2', 'line 3: the quaternion qx,qy,qz,qw must have length 1, got 2'],
  ['1,1,2', 'got 3 on line 3'],
  ['', 'expected at least 2 samples, got 1'],
])('rejects the row "%s"', (row, expectedMessage) => {
  expect(() => parseTrajectory(`${HEADER}\n${FIRST_ROW}\n${row}\n`)).toThrow(expectedMessage);
});

test('names the expected columns when the header is missing', () => {
  expect(() => parseTrajectory(`${FIRST_ROW}\n`)).toThrow(HEADER);
});
