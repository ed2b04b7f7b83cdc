import { execFileSync } from 'node:child_process';
import { formatCompactDate, formatRecentDate } from '../../../app/utils/dates';

// A process reads TZ only at its start.
const SCRIPT = `
  const { formatShortDate, parseDate, toCalendarDate } = require('./app/utils/dates');
  console.log(toCalendarDate(parseDate('2026-10-13')), formatShortDate('2026-10-13'));
`;

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a calendar date does not shift in %s',
  (timeZone) => {
    const output = execFileSync(process.execPath, ['-r', 'esbuild-register', '-e', SCRIPT], {
      env: { ...process.env, TZ: timeZone },
    });

    expect(output.toString().trim()).toBe('2026-10-13 13 Oct 2026');
  },
);

test.each([
  ['2026-10-15', 'Today'],
  ['2026-10-13', 'Tue'],
  ['2026-10-08', '8 Oct'],
  ['2025-10-08', '8 Oct 2025'],
])('on 15 October 2026, %s reads %s', (date, expectedText) => {
  expect(formatRecentDate(date, new Date(2026, 9, 15, 12))).toBe(expectedText);
});

test.each([
  ['2026-12-28', '28 Dec'],
  ['2026-01-05', 'Jan 2026'],
])('in January 2027, the compact form of %s is %s', (date, expectedText) => {
  expect(formatCompactDate(date, new Date(2027, 0, 11))).toBe(expectedText);
});
