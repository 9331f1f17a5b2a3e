import { HOUR_MS } from '../../src/constants/time';
import type { RuleInput } from '../../src/services/spam/spamRules';
import { enableChannel } from '../../src/store/spam/channelThunks';
import { saveRule } from '../../src/store/spam/ruleThunks';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import { PREVIEW_APPS, type PreviewApp } from '../previewApps';
import type { PreviewFeature, SimulatorSection } from '../previewFeature';

const STRANGER_NUMBER = '+12025550166';
const SAVED_NUMBER = '+12025550112';
const PARCEL_SCAM =
  'Your parcel is on hold. Pay the $0.99 fee today to avoid its return: https://parcel-redelivery.example/pay';
const PROMOTION = 'Up to 70% off everything until midnight. Hurry, shop the deals now!';
const FLOOD_SIZE = 20;

const DEMO_RULES: RuleInput[] = [
  { kind: 'allowedSender', value: 'Harbour Bank', channel: 'both' },
  { kind: 'sender', value: 'PIZZAGO', channel: 'sms' },
  { kind: 'keyword', value: 'timeshare', channel: 'both' },
];

function receiveText(device: FakeDevice, sender: string, body: string): void {
  device.smsGateway.receiveMessage(sender, body);
  device.notificationSource.postSmsNotification(sender, [body]);
}

function postFromApp(device: FakeDevice, app: PreviewApp, title: string, text: string): void {
  device.notificationSource.postNotification({
    packageName: app.packageName,
    appLabel: app.label,
    isConversation: app === PREVIEW_APPS.chat,
    title,
    texts: [text],
  });
}

/** Oldest first. */
function listDemoDeliveries(device: FakeDevice): [ageHours: number, deliver: () => void][] {
  return [
    [
      122,
      () =>
        receiveText(
          device,
          '+12025550191',
          'Are you still thinking about selling your timeshare? We are in town on Friday.',
        ),
    ],
    [
      75.4,
      () =>
        receiveText(
          device,
          '+12025550137',
          'Congratulations! You won a $500 gift card. Claim your prize at https://lucky-rewards.example/win',
        ),
    ],
    [51.2, () => receiveText(device, 'PIZZAGO', 'Two for Tuesday is back at your local PizzaGo.')],
    [30.7, () => postFromApp(device, PREVIEW_APPS.shop, 'Flash sale', PROMOTION)],
    [27.3, () => receiveText(device, '+12025550184', PARCEL_SCAM)],
  ];
}

function getFilterSection(device: FakeDevice): SimulatorSection {
  const { notificationSource, summaryNotifier } = device;
  return {
    title: 'Spam filter',
    status: [
      ...notificationSource.notifications
        .slice(-3)
        .map(({ title, texts }) => `Showing: ${title}: ${texts.join(' ')}`),
      ...summaryNotifier.summaries.slice(-1).map(({ title }) => `Summary: ${title}`),
    ].join('\n'),
    controls: [
      {
        type: 'text',
        label: 'Text from a stranger',
        defaultText: PARCEL_SCAM,
        onSubmit: (body) => receiveText(device, STRANGER_NUMBER, body),
      },
      {
        type: 'text',
        label: 'Text from a saved contact',
        defaultText: PARCEL_SCAM,
        onSubmit: (body) => receiveText(device, SAVED_NUMBER, body),
      },
      {
        type: 'text',
        label: 'Shop notification',
        defaultText: PROMOTION,
        onSubmit: (text) => postFromApp(device, PREVIEW_APPS.shop, '', text),
      },
      {
        type: 'text',
        label: 'Chat notification',
        defaultText: PROMOTION,
        onSubmit: (text) => postFromApp(device, PREVIEW_APPS.chat, 'Home', text),
      },
      {
        type: 'button',
        label: `Receive ${FLOOD_SIZE} scam texts`,
        onPress: () => {
          for (let index = 0; index < FLOOD_SIZE; index += 1) {
            receiveText(device, String(70_000 + index), PARCEL_SCAM);
          }
        },
      },
    ],
  };
}

function getClipboardSection({ clipboard }: FakeDevice): SimulatorSection {
  return {
    title: 'Clipboard',
    controls: [
      {
        type: 'text',
        label: 'Copy on the phone',
        defaultText: PARCEL_SCAM,
        onSubmit: (text) => (clipboard.text = text),
      },
    ],
  };
}

export const spamPreview: PreviewFeature = {
  setUpDevice: ({ contactDirectory }) => {
    contactDirectory.savedSenders = [SAVED_NUMBER];
  },
  addDemoData: async (device, { dispatch }) => {
    if (device.platform === 'ios') {
      return;
    }
    await dispatch(enableChannel('sms'));
    await dispatch(enableChannel('notification'));
    DEMO_RULES.forEach((rule) => dispatch(saveRule(rule)));
    const nowMs = device.clock.wallTimeMs;
    for (const [ageHours, deliver] of listDemoDeliveries(device)) {
      device.clock.wallTimeMs = nowMs - Math.round(ageHours * HOUR_MS);
      deliver();
      // The filter reads the clock asynchronously.
      await new Promise((resolve) => setTimeout(resolve));
    }
  },
  getSimulatorSections: (device) => [
    ...(device.platform === 'ios' ? [] : [getFilterSection(device)]),
    getClipboardSection(device),
  ],
};
