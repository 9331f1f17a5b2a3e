import { alarmConfigChanged } from '../../../src/store/alarms/alarmConfigsSlice';
import { triggerAlarm } from '../../../src/store/alarms/alarmThunks';
import { selectIsUnlocked } from '../../../src/store/session/sessionSlice';
import { flushPromises, launchApp, restartApp } from '../../support/startApp';
import { getReplies, receiveSms, startSmsApp, TRUSTED_NUMBER } from '../../support/startSmsApp';

describe('ALARM', () => {
  it("uses the remote alarm's own settings", async () => {
    const app = await startSmsApp();
    app.store.dispatch(alarmConfigChanged({ mode: 'remote', changes: { volumePercent: 70 } }));

    await receiveSms(app, 'SEC blue42 ALARM');

    expect(app.device.alarmPlayer.output).toMatchObject({ causes: ['remote'], volumePercent: 70 });
  });

  it('logs who sent it', async () => {
    const app = await startSmsApp();

    await receiveSms(app, 'SEC blue42 ALARM');

    expect(app.getEventDetails()).toContainEqual({
      kind: 'smsCommandExecuted',
      command: 'ALARM',
      contactLabel: 'Home',
    });
  });

  it('sounds when storage is full', async () => {
    const app = await startSmsApp();
    app.device.keyValueStorage.shouldFailWrites = true;

    await receiveSms(app, 'SEC blue42 ALARM');

    expect(app.device.alarmPlayer.output).not.toBeNull();
  });
});

describe('LOCK', () => {
  it('locks the screen', async () => {
    const app = await startSmsApp();

    await receiveSms(app, 'SEC blue42 LOCK');

    expect(app.device.deviceAdmin.lockCount).toBe(1);
  });

  it.each([
    ['granted', 'OK LOCK'],
    ['denied', 'LOCK unavailable'],
  ])('with device admin %s replies "%s"', async (status, expected) => {
    const app = await startSmsApp();
    app.device.permissions.setStatus('deviceAdmin', status);

    await receiveSms(app, 'SEC blue42 LOCK');

    expect(getReplies(app)).toEqual([expected]);
  });

  it('locks Lapwing even without device admin', async () => {
    const app = await startSmsApp();
    app.device.permissions.setStatus('deviceAdmin', 'denied');

    await receiveSms(app, 'SEC blue42 LOCK');

    expect(selectIsUnlocked(app.store.getState())).toBe(false);
  });
});

describe('STOP', () => {
  async function sendStopDuring(modes) {
    const app = await startSmsApp();
    modes.forEach((mode) => app.store.dispatch(triggerAlarm(mode)));
    await receiveSms(app, 'SEC blue42 STOP');
    return app;
  }

  it.each([
    [['remote'], []],
    [['clap'], []],
    [['motion'], ['motion']],
    [['pocket'], ['pocket']],
    [['wrongAttempt'], ['wrongAttempt']],
    [['charger', 'remote'], ['charger']],
  ])('during %j leaves %j sounding', async (modes, expected) => {
    const app = await sendStopDuring(modes);

    expect(app.device.alarmPlayer.getSoundingCauses()).toEqual(expected);
  });

  it.each([
    [[], 'OK STOP'],
    [['remote', 'clap'], 'OK STOP'],
    [['motion'], 'STOP unavailable'],
    [['charger', 'remote'], 'STOP unavailable'],
  ])('during %j replies "%s"', async (modes, expected) => {
    const app = await sendStopDuring(modes);

    expect(getReplies(app)).toEqual([expected]);
  });

  it('does not unlock the app', async () => {
    const app = await sendStopDuring(['remote']);

    expect(selectIsUnlocked(app.store.getState())).toBe(false);
  });
});

describe('the sender', () => {
  it.each([
    ['US', '(202) 555-0143', '+12025550143'],
    ['US', '+1 202 555 0143', '2025550143'],
    ['GB', '07700 900123', '447700900123'],
    ['DE', '0151 23456789', '004915123456789'],
    ['IN', '८१२३४ ५६७८९', '08123456789'],
    ['IN', '0044 7400 123456', '447400123456'],
    ['AR', '011 15-2345-6789', '+541123456789'],
    ['MX', '222 123 4567', '+5212221234567'],
  ])('in %s, saved as %s, is recognized as %s', async (regionCode, phoneText, sender) => {
    const app = await startSmsApp({ phoneText, regionCode });

    await receiveSms(app, 'SEC blue42 STOP', sender);

    expect(getReplies(app)).toEqual(['OK STOP']);
  });

  it.each(['+442025550143', '+13025550143', '5550143', '+120255501431', 'Home', 'A2025550143', ''])(
    '"%s" is not taken for +1 202 555 0143',
    async (sender) => {
      const app = await startSmsApp({ phoneText: '+1 202 555 0143' });
      const state = app.store.getState();

      await receiveSms(app, 'SEC blue42 ALARM', sender);

      expect(app.store.getState()).toBe(state);
    },
  );

  it('is read with the region of the receiving SIM, which also sends the reply', async () => {
    const { device } = await startSmsApp({ phoneText: '+44 7400 123456', regionCode: 'US' });

    device.smsGateway.receiveMessage('07400123456', 'SEC blue42 STOP', {
      regionCode: 'GB',
      subscriptionId: 2,
    });
    await flushPromises();

    expect(device.smsGateway.sentMessages).toEqual([
      { phoneE164: '+447400123456', body: 'OK STOP', subscriptionId: 2 },
    ]);
  });
});

describe('delivery', () => {
  async function launchAppWithQueuedTexts(bodies) {
    const stoppedApp = await startSmsApp();
    stoppedApp.endProcess();
    bodies.forEach((body) => stoppedApp.device.smsGateway.receiveMessage(TRUSTED_NUMBER, body));
    return launchApp(stoppedApp.device);
  }

  it('runs a command that arrived before the state had loaded exactly once', async () => {
    const app = await launchAppWithQueuedTexts(['SEC blue42 ALARM']);

    await restartApp(app);

    expect(getReplies(app)).toEqual(['OK ALARM']);
  });

  it('runs queued commands in their order of arrival', async () => {
    const app = await launchAppWithQueuedTexts([
      'SEC blue42 LOCK',
      'SEC blue42 ALARM',
      'SEC blue42 STOP',
    ]);

    expect(getReplies(app)).toEqual(['OK LOCK', 'OK ALARM', 'OK STOP']);
  });

  it('writes nothing for 10,000 texts from strangers', async () => {
    const { keystore, keyValueStorage, smsGateway } = (await startSmsApp()).device;
    const writeCount = keystore.writeCount + keyValueStorage.writeCount;
    const bodies = ['SEC blue42 ALARM', 'SEC wrong1 LOCK', 'See you at six'];

    for (let index = 0; index < 10_000; index += 1) {
      smsGateway.receiveMessage(`+1${2025550000 + index}`, bodies[index % bodies.length]);
    }
    await flushPromises();

    expect(keystore.writeCount + keyValueStorage.writeCount).toBe(writeCount);
  });

  it('keeps the foreground service running without a wake lock', async () => {
    const app = await startSmsApp();

    expect(app.store.getState().guard.demands.sms).toEqual({});
  });

  it('releases the foreground service when the passphrase is lost', async () => {
    const firstApp = await startSmsApp();
    firstApp.device.keystore.entries.delete('smsPassphrase');

    const app = await restartApp(firstApp);

    expect(app.store.getState().guard.demands.sms).toBeNull();
  });
});

describe('a failed reply', () => {
  async function failReply() {
    const app = await startSmsApp();
    app.device.smsGateway.shouldFailSends = true;
    await receiveSms(app, 'SEC blue42 STOP');
    app.device.smsGateway.shouldFailSends = false;
    return app;
  }

  it('is logged', async () => {
    const app = await failReply();

    expect(app.getEventDetails()[0]).toEqual({
      kind: 'smsReplyFailed',
      contactLabel: 'Home',
      reply: 'OK STOP',
    });
  });

  it('is not retried', async () => {
    const app = await failReply();

    await app.advanceTime(3_600_000);

    expect(getReplies(app)).toEqual([]);
  });
});
