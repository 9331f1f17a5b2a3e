import { selectSettings, settingsLoaded, settingsSchema } from './settingsSlice';
import { i18n } from '../../i18n';
import { resolveLanguage } from '../../i18n/languages';
import { languageResolved, selectIsForeground } from '../app/appSlice';
import { definePersistedSlice } from '../persistence/persistedSlice';
import type { StoreFeature } from '../types';

export const settingsFeature: StoreFeature = {
  persistedSlices: [
    definePersistedSlice({
      name: 'settings',
      version: 1,
      schema: settingsSchema,
      selectData: selectSettings,
      createLoadedAction: settingsLoaded,
    }),
  ],
  startListeners: ({ dispatch, ports, watchState }) => {
    watchState(
      // The phone's own language can change while the app is in the background.
      (state) => ({
        setting: selectSettings(state).language,
        isForeground: selectIsForeground(state),
      }),
      ({ setting }) => {
        const language = resolveLanguage(setting, ports.deviceLocale.getLanguageCodes());
        if (language !== i18n.language) {
          void i18n.changeLanguage(language);
        }
        dispatch(languageResolved(language));
      },
    );
  },
};
