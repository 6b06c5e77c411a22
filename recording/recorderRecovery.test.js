import { MINUTE_MS } from '../utils/time.js';
import { recoveryOf } from './recorderRecovery.js';

test.each([
  { isTask: false, silentMinutes: 1, recovery: 'continue' },
  { isTask: false, silentMinutes: 3, recovery: 'offer' },
  { isTask: true, silentMinutes: 9, recovery: 'continue' },
  { isTask: true, silentMinutes: 11, recovery: 'newSegment' },
  { isTask: true, silentMinutes: -1, recovery: 'newSegment' },
  { isTask: true, silentMinutes: 181, recovery: 'offer' },
])('%j', ({ isTask, silentMinutes, recovery }) => {
  const segment = { isClosed: false, endMs: 0, unattendedMs: 0 };
  expect(recoveryOf(segment, { nowMs: silentMinutes * MINUTE_MS, isTask })).toBe(recovery);
});
