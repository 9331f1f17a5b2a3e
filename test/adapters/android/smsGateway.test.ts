import { createTestEventQueue, silenceLoggedFailures } from './fakeBindings';
import { createSmsGateway } from '../../../src/adapters/android/smsGateway';

const NATIVE_MESSAGE = {
  sender: '07400123456',
  body: 'Hello',
  regionCode: 'gb',
  subscriptionId: 2,
};

silenceLoggedFailures();

function createTestGateway(binding = {}) {
  const { eventQueue, enqueueEvent } = createTestEventQueue();
  eventQueue.startDelivery();
  return { gateway: createSmsGateway(binding, eventQueue), enqueueEvent };
}

it('delivers a message to every subscriber', () => {
  const { gateway, enqueueEvent } = createTestGateway();
  const messages = [];
  gateway.onReceive((message) => messages.push(message));
  gateway.onReceive((message) => messages.push(message));

  enqueueEvent('smsReceived', NATIVE_MESSAGE);

  const expected = { ...NATIVE_MESSAGE, regionCode: 'GB' };
  expect(messages).toEqual([expected, expected]);
});

it('delivers a message from an unidentified SIM', () => {
  const { gateway, enqueueEvent } = createTestGateway();
  const handler = jest.fn();
  gateway.onReceive(handler);
  const message = { ...NATIVE_MESSAGE, regionCode: null, subscriptionId: null };

  enqueueEvent('smsReceived', message);

  expect(handler).toHaveBeenCalledWith(message);
});

it('drops a malformed message', () => {
  const { gateway, enqueueEvent } = createTestGateway();
  const handler = jest.fn();
  gateway.onReceive(handler);

  enqueueEvent('smsReceived', { ...NATIVE_MESSAGE, body: 7 });

  expect(handler).not.toHaveBeenCalled();
});

it('sends on the given SIM', () => {
  const sendMessage = jest.fn(async () => {});
  const { gateway } = createTestGateway({ sendMessage });

  gateway.sendMessage({ phoneE164: '+15550100', body: 'OK ALARM', subscriptionId: 2 });

  expect(sendMessage).toHaveBeenCalledWith('+15550100', 'OK ALARM', 2);
});

it('reports a failed send', () => {
  const { gateway, enqueueEvent } = createTestGateway();
  const handler = jest.fn();
  gateway.onSendFailure(handler);

  enqueueEvent('smsSendFailed', { phoneE164: '+15550100', body: 'OK ALARM' });

  expect(handler).toHaveBeenCalledWith({ phoneE164: '+15550100', body: 'OK ALARM' });
});

it.each([
  ['in', 'IN'],
  ['', null],
  [null, null],
])('reads the SIM region %p as %p', (nativeRegionCode, expected) => {
  const { gateway } = createTestGateway({ getSimRegionCode: () => nativeRegionCode });

  expect(gateway.getRegionCode()).toBe(expected);
});
