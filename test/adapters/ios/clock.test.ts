import { createIosClock } from '../../../src/adapters/ios/clock';

const FIRST_UUID = '0A1B2C3D-0000-4000-8000-000000000000';
const SECOND_UUID = 'F4E5D6C7-0000-4000-8000-000000000000';

function getBootCount(bootSessionId, randomUuid) {
  const device = { getBootSessionId: () => bootSessionId, getElapsedMs: () => 0 };
  return createIosClock(device, () => randomUuid).getMonotonicTime().bootCount;
}

it('keeps bootCount across launches in one boot session', () => {
  expect(getBootCount(FIRST_UUID, FIRST_UUID)).toBe(getBootCount(FIRST_UUID, SECOND_UUID));
});

it('changes bootCount after a reboot', () => {
  expect(getBootCount(FIRST_UUID, FIRST_UUID)).not.toBe(getBootCount(SECOND_UUID, FIRST_UUID));
});

it.each([null, ''])('treats each launch as a reboot when the session id is %j', (sessionId) => {
  expect(getBootCount(sessionId, FIRST_UUID)).not.toBe(getBootCount(sessionId, SECOND_UUID));
});
