import { DAY_MS } from '../../src/constants/time';
import { handleIncomingSms } from '../../src/store/sms/commandThunks';
import { saveContact } from '../../src/store/sms/contactThunks';
import { savePassphrase } from '../../src/store/sms/passphraseThunks';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import type { PreviewFeature, SimulatorControl, SimulatorSection } from '../previewFeature';
import { createButton, createCheckbox } from '../simulatorControls';

const DEMO_PASSPHRASE = 'blue42';
const HOME_NUMBER = '+12025550143';
const WORK_NUMBER = '+12025550178';
const UNLISTED_NUMBER = '+15550100';

function getSmsSection(device: FakeDevice): SimulatorSection {
  const { keystore, keyValueStorage, smsGateway, textSharing } = device;
  const senderControls = [HOME_NUMBER, WORK_NUMBER, UNLISTED_NUMBER].map(
    (sender): SimulatorControl => ({
      type: 'text',
      label: `SMS from ${sender}`,
      defaultText: `SEC ${DEMO_PASSPHRASE} ALARM`,
      onSubmit: (body) => smsGateway.receiveMessage(sender, body),
    }),
  );
  return {
    title: 'SMS commands',
    status: [
      ...smsGateway.sentMessages.slice(-3).map(({ phoneE164, body }) => `To ${phoneE164}: ${body}`),
      ...textSharing.sharedTexts.slice(-1).map((text) => `Shared: ${text}`),
    ].join('\n'),
    controls: [
      ...senderControls,
      createCheckbox('Replies fail', smsGateway, 'shouldFailSends'),
      createButton('Lose the passphrase', () => keystore.deleteEntry('smsPassphrase')),
      createButton('Corrupt the contacts (then restart)', () =>
        keyValueStorage.entries.set('lapwing.sms', '{'),
      ),
    ],
  };
}

export const smsPreview: PreviewFeature = {
  isAndroidOnly: true,
  addDemoData: async ({ clock, smsGateway }, { dispatch }) => {
    clock.wallTimeMs -= 3 * DAY_MS;
    await dispatch(savePassphrase(DEMO_PASSPHRASE));
    dispatch(saveContact({ label: 'Home', phoneText: HOME_NUMBER }));
    dispatch(saveContact({ label: 'Work phone', phoneText: WORK_NUMBER }));
    const body = `SEC ${DEMO_PASSPHRASE} STOP`;
    await dispatch(
      handleIncomingSms({ sender: HOME_NUMBER, body, regionCode: null, subscriptionId: null }),
    );
    smsGateway.sentMessages = [];
  },
  getSimulatorSections: (device) => [getSmsSection(device)],
};
