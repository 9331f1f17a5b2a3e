import { MAX_CONTACT_COUNT, MAX_LABEL_LENGTH } from '../../../src/services/sms/trustedContact';
import { saveContact } from '../../../src/store/sms/contactThunks';
import { savePassphrase } from '../../../src/store/sms/passphraseThunks';
import { selectTrustedContacts } from '../../../src/store/sms/smsSelectors';
import { contactDeleted } from '../../../src/store/sms/smsSlice';
import { restartApp } from '../../support/startApp';
import { getReplies, receiveSms, startSmsApp, TRUSTED_NUMBER } from '../../support/startSmsApp';
import { STORAGE_BUDGET_BYTES } from '../../support/storageBudgets';

function getFirstContact({ store }) {
  return selectTrustedContacts(store.getState())[0];
}

async function startAppWithTestedContact() {
  const app = await startSmsApp();
  await receiveSms(app, 'SEC blue42 STOP');
  return app;
}

describe('saving a contact', () => {
  it('stores its number in E.164 form', async () => {
    const app = await restartApp(await startSmsApp({ phoneText: '(202) 555-0143' }));

    expect(getFirstContact(app).phoneE164).toBe('+12025550143');
  });

  it.each([
    [' ', 'US', 'empty'],
    ['VM-HDFCBK', 'US', 'hasLetters'],
    ['12345', 'US', 'malformed'],
    ['+999 123 456 789', 'US', 'malformed'],
    ['07400 123456', null, 'needsCountryCode'],
    ['555-0100', 'US', 'duplicate'],
  ])('refuses the number "%s" in region %s as %s', async (phoneText, regionCode, expected) => {
    const { store } = await startSmsApp({ regionCode });

    const errors = store.dispatch(saveContact({ label: 'Sam', phoneText }));

    expect(errors).toEqual({ label: null, phone: expected });
  });

  it.each([
    ['', 'empty'],
    [' \u200e ', 'empty'],
    ['a'.repeat(MAX_LABEL_LENGTH + 1), 'tooLong'],
  ])('refuses the name "%s" as %s', async (label, expected) => {
    const { store } = await startSmsApp();

    const errors = store.dispatch(saveContact({ label, phoneText: '+12025550178' }));

    expect(errors).toEqual({ label: expected, phone: null });
  });

  it("leaves it unchanged when an edit gives it another contact's number", async () => {
    const app = await startSmsApp();
    app.store.dispatch(saveContact({ label: 'Work', phoneText: '+12025550178' }));
    const contact = getFirstContact(app);

    app.store.dispatch(saveContact({ label: 'Sam', phoneText: '2025550178' }, contact.id));

    expect(getFirstContact(app)).toEqual(contact);
  });
});

describe('a full list', () => {
  async function startAppWithFullList() {
    const app = await startSmsApp();
    for (let index = 1; index < MAX_CONTACT_COUNT; index += 1) {
      app.store.dispatch(saveContact({ label: 'Sam', phoneText: `+1${2025550100 + index}` }));
    }
    return app;
  }

  it('refuses another contact', async () => {
    const { store } = await startAppWithFullList();

    const addContact = () => store.dispatch(saveContact({ label: 'Sam', phoneText: '2025550178' }));

    expect(addContact).toThrow(RangeError);
  });

  it('accepts an edit', async () => {
    const app = await startAppWithFullList();
    const { id } = getFirstContact(app);

    app.store.dispatch(saveContact({ label: 'Office', phoneText: TRUSTED_NUMBER }, id));

    expect(getFirstContact(app).label).toBe('Office');
  });
});

describe('the tested state', () => {
  it.each(['SEC wrong1 STOP', 'Did it work?'])('is not set by "%s"', async (body) => {
    const app = await startSmsApp();

    await receiveSms(app, body);

    expect(getFirstContact(app).testedAtMs).toBeNull();
  });

  it('survives a change of name', async () => {
    const app = await startAppWithTestedContact();
    const { id } = getFirstContact(app);

    app.store.dispatch(saveContact({ label: 'Sam', phoneText: TRUSTED_NUMBER }, id));

    expect(getFirstContact(app)).toMatchObject({
      label: 'Sam',
      testedAtMs: app.device.clock.wallTimeMs,
    });
  });

  it('is cleared by a change of number', async () => {
    const app = await startAppWithTestedContact();
    const { id } = getFirstContact(app);

    app.store.dispatch(saveContact({ label: 'Home', phoneText: '+12025550178' }, id));

    expect(getFirstContact(app).testedAtMs).toBeNull();
  });

  it('is cleared by a new passphrase', async () => {
    const app = await startAppWithTestedContact();

    await app.store.dispatch(savePassphrase('green77'));

    expect(getFirstContact(app).testedAtMs).toBeNull();
  });
});

it('ignores commands from a deleted contact', async () => {
  const app = await startSmsApp();

  app.store.dispatch(contactDeleted(getFirstContact(app).id));
  await receiveSms(app, 'SEC blue42 STOP');

  expect(getReplies(app)).toEqual([]);
});

it('stores less than the storage budget with every contact locked out', async () => {
  const app = await startSmsApp();

  for (let index = 1; index < MAX_CONTACT_COUNT; index += 1) {
    const phoneText = `+1${2025550100 + index}`;
    app.store.dispatch(saveContact({ label: '🔑'.repeat(MAX_LABEL_LENGTH), phoneText }));
    await Promise.all(
      Array.from({ length: 10 }, () => receiveSms(app, 'SEC wrong1 STOP', phoneText)),
    );
  }

  const storedText = app.device.keyValueStorage.entries.get('lapwing.sms');
  expect(Buffer.byteLength(storedText)).toBeLessThan(STORAGE_BUDGET_BYTES.sms);
});
