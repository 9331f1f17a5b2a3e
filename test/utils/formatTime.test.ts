import { i18n } from '../../src/i18n';
import {
  formatClockTime,
  formatDate,
  formatDateTime,
  formatDayLabel,
  formatRelativeTime,
} from '../../src/utils/formatTime';

// Without an offset these are local times, so the tests pass in every time zone.
const NOW_MS = Date.parse('2026-12-25T09:41');

afterEach(() => i18n.changeLanguage('en'));

it.each([
  ['2026-12-25T00:00', '12:00\u00a0AM'],
  ['2026-12-24T23:59', 'Yesterday'],
  ['2026-12-21T12:00', 'Monday'],
  ['2026-12-19T00:00', 'Saturday'],
  ['2026-12-18T23:59', '18 Dec'],
  ['2025-12-12T12:00', '12 Dec 2025'],
  ['2026-12-27T12:00', '27 Dec'],
])('formats %s as the relative time %s', (time, expected) => {
  expect(formatRelativeTime(Date.parse(time), NOW_MS)).toBe(expected);
});

it.each([
  ['2026-12-25T07:02', 'Today'],
  ['2026-12-24T07:02', 'Yesterday'],
  ['2026-12-12T07:02', '12 December'],
])('formats %s as the day label %s', (time, expected) => {
  expect(formatDayLabel(Date.parse(time), NOW_MS)).toBe(expected);
});

it.each([
  ['9:41\u00a0AM', formatClockTime],
  ['25 December 2026', formatDate],
  ['25 Dec 2026, 9:41\u00a0AM', formatDateTime],
])('formats an absolute time as %s', (expected, formatTime) => {
  expect(formatTime(NOW_MS)).toBe(expected);
});

it('names the weekday in the selected language', async () => {
  await i18n.changeLanguage('hi');

  expect(formatRelativeTime(Date.parse('2026-12-21T12:00'), NOW_MS)).toBe('सोमवार');
});
