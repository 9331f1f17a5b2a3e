import { savePassphrase, shareInstructions } from '../../../src/store/sms/passphraseThunks';
import { selectPassphraseStatus } from '../../../src/store/sms/smsSelectors';
import passphraseEntryV1 from '../../fixtures/smsPassphrase.v1.json';
import { restartApp, startApp } from '../../support/startApp';
import { getReplies, receiveSms, startSmsApp } from '../../support/startSmsApp';

describe('saving', () => {
  it.each([
    ['', 'tooShort'],
    ['blue4', 'tooShort'],
    ['🔑🔑🔑', 'tooShort'],
    ['blue42', null],
    ['a'.repeat(20), null],
    ['a'.repeat(21), 'tooLong'],
    ['blue 42', 'hasSpace'],
    ['blue\u00a042', 'hasSpace'],
  ])('"%s" yields the error %s', async (text, expected) => {
    const { store } = await startApp();

    expect(await store.dispatch(savePassphrase(text))).toBe(expected);
  });

  it('reports a failed write', async () => {
    const { device, store } = await startApp();
    device.keystore.shouldFailWrites = true;

    expect(await store.dispatch(savePassphrase('blue42'))).toBe('writeFailed');
  });

  it('invalidates the previous passphrase', async () => {
    const app = await startSmsApp();

    await app.store.dispatch(savePassphrase('green77'));
    await receiveSms(app, 'SEC blue42 STOP');

    expect(getReplies(app)).toEqual([]);
  });
});

describe('matching', () => {
  it.each([
    ['a space that the keyboard appended', 'green77 ', 'green77'],
    ['a typographic apostrophe', "sam's-key", 'sam’s-key'],
    ['typographic quotation marks', '“green”', '"green"'],
    ['a dash made from two hyphens', 'green--77', 'green—77'],
    ['an ellipsis made from three dots', 'green...', 'green…'],
    ['a decomposed accent', 'caf\u00e977', 'cafe\u030177'],
    ['digits of another script', 'green77', 'green٧٧'],
  ])('tolerates %s', async (_description, savedText, sentText) => {
    const app = await startSmsApp();
    await app.store.dispatch(savePassphrase(savedText));

    await receiveSms(app, `SEC ${sentText} STOP`);

    expect(getReplies(app)).toEqual(['OK STOP']);
  });

  it.each(['Blue42', 'blue4', 'blue421', 'blue42.', 'bluë42'])(
    'does not reply to %s',
    async (sentText) => {
      const app = await startSmsApp();

      await receiveSms(app, `SEC ${sentText} STOP`);

      expect(getReplies(app)).toEqual([]);
    },
  );

  it('sounds no alarm for a wrong passphrase', async () => {
    const app = await startSmsApp();

    await receiveSms(app, 'SEC green77 ALARM');

    expect(app.device.alarmPlayer.startCount).toBe(0);
  });
});

describe('the keystore entry', () => {
  it('is absent on a fresh install', async () => {
    const { store } = await startApp();

    expect(selectPassphraseStatus(store.getState())).toBe('absent');
  });

  it('opens in version 1', async () => {
    const app = await startSmsApp();
    app.device.keystore.entries.set('smsPassphrase', JSON.stringify(passphraseEntryV1));

    await receiveSms(app, 'SEC heron-19 STOP');

    expect(getReplies(app)).toEqual(['OK STOP']);
  });

  it('reads as lost once it has disappeared', async () => {
    const app = await startSmsApp();
    app.device.keystore.entries.delete('smsPassphrase');

    const { store } = await restartApp(app);

    expect(selectPassphraseStatus(store.getState())).toBe('lost');
  });

  it('logs a command as unverified when it cannot be read', async () => {
    const app = await startSmsApp();
    app.device.keystore.shouldFailReads = true;

    await receiveSms(app, 'SEC blue42 ALARM');

    expect(app.getEventDetails()).toEqual([
      { kind: 'smsCommandUnverified', command: 'ALARM', contactLabel: 'Home' },
    ]);
  });

  it('is read again after a failure', async () => {
    const app = await startSmsApp();
    app.device.keystore.shouldFailReads = true;
    await receiveSms(app, 'SEC blue42 LOCK');

    app.device.keystore.shouldFailReads = false;
    await receiveSms(app, 'SEC blue42 STOP');

    expect(getReplies(app)).toEqual(['OK STOP']);
  });
});

it.each(['a&b<c>', '$&$1$$x', '{{lock}}', '$t(common.ok)'])(
  'shares the passphrase %s unchanged',
  async (passphrase) => {
    const { device, store } = await startApp();

    await store.dispatch(shareInstructions(passphrase));

    const lines = device.textSharing.sharedTexts[0].split('\n');
    expect(lines.filter((line) => line.startsWith('SEC'))).toEqual([
      `SEC ${passphrase} ALARM`,
      `SEC ${passphrase} LOCK`,
      `SEC ${passphrase} STOP`,
    ]);
  },
);

it('leaks neither the passphrase nor a mistyped one', async () => {
  const app = await startSmsApp();
  const { keyValueStorage, notifier, smsGateway } = app.device;

  await app.store.dispatch(shareInstructions('blue42'));
  await receiveSms(app, 'SEC blue43 ALARM');
  await receiveSms(app, 'SEC blue42 ALARM');

  const outputs = [
    app.actions,
    app.store.getState(),
    [...keyValueStorage.entries],
    notifier.notifications,
    smsGateway.sentMessages,
  ];
  expect(JSON.stringify(outputs)).not.toContain('blue4');
});
