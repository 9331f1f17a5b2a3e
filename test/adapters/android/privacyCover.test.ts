import { createFakeBinding } from './fakeBindings';
import { createPrivacyCover } from '../../../src/adapters/android/privacyCover';

function subscribeWithPendingId(requestId) {
  const binding = createFakeBinding({ getPendingCoverRequestId: jest.fn(() => requestId) });
  const handler = jest.fn();
  createPrivacyCover(binding).onRemovalRequest(handler);
  return { binding, handler };
}

it('delivers a pending request on subscription', () => {
  const { handler } = subscribeWithPendingId(4);

  expect(handler.mock.calls).toEqual([[4]]);
});

it('delivers the request of a later resume', () => {
  const { binding, handler } = subscribeWithPendingId(null);
  binding.getPendingCoverRequestId.mockReturnValue(5);

  binding.sendEvent('onCoverRemovalRequest');

  expect(handler.mock.calls).toEqual([[5]]);
});

it('delivers nothing when the activity has paused again', () => {
  const { binding, handler } = subscribeWithPendingId(null);

  binding.sendEvent('onCoverRemovalRequest');

  expect(handler).not.toHaveBeenCalled();
});
