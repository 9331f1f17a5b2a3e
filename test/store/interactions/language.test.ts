import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { changeSystemSetting } from '../../support/protection';
import type { TestApp } from '../../support/startApp';
import { startSmsApp } from '../../support/startSmsApp';

it.each([
  ['setting', ({ store }: TestApp) => store.dispatch(settingsChanged({ language: 'hi' }))],
  [
    'of the phone',
    (app: TestApp) =>
      changeSystemSetting(app, () => (app.device.deviceLocale.languageCodes = ['hi'])),
  ],
])('the service notification follows the language %s', async (_name, changeLanguage) => {
  const app = await startSmsApp();

  await changeLanguage(app);

  expect(app.device.guardService.request.notification.title).toMatch(/\p{Script=Devanagari}/u);
});
