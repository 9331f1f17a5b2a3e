import { selectTrustedContacts } from '../../../src/store/sms/smsSelectors';
import { enableChannel } from '../../../src/store/spam/channelThunks';
import { flushPromises } from '../../support/startApp';
import { getReplies, startSmsApp } from '../../support/startSmsApp';

async function receiveCommandAsNotification() {
  const app = await startSmsApp();
  // Lapwing sees notifications only while the spam filter is on.
  await app.store.dispatch(enableChannel('sms'));
  app.device.notificationSource.postSmsNotification('Home', ['SEC blue42 ALARM']);
  await flushPromises();
  return app;
}

describe("a command in a chat notification with a contact's name", () => {
  it('sounds no alarm', async () => {
    const { device } = await receiveCommandAsNotification();

    expect(device.alarmPlayer.startCount).toBe(0);
  });

  it('gets no reply', async () => {
    const app = await receiveCommandAsNotification();

    expect(getReplies(app)).toEqual([]);
  });

  it('leaves the contact untested', async () => {
    const { store } = await receiveCommandAsNotification();

    expect(selectTrustedContacts(store.getState())).toMatchObject([{ testedAtMs: null }]);
  });
});
