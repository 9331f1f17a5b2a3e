import { z } from 'zod';

import { loadLinkServices } from './linkServices';
import {
  linkBlockSchema,
  linkBlocksLoaded,
  linkProtectionToggled,
  linkSettingsLoaded,
  linkSettingsSchema,
  linkSourceDetected,
  selectIsLinkProtectionEnabled,
  selectLinkBlocks,
  selectLinkSettings,
  selectLinkWarning,
} from './linksSlice';
import { loadUrlChecker } from './linkThunks';
import { warnAboutLink } from './warningThunks';
import { SECOND_MS } from '../../constants/time';
import { i18n } from '../../i18n';
import type { LinkObservation, LinkSource } from '../../ports/linkSource';
import type { Unsubscribe } from '../../ports/subscription';
import type { LinkObserver } from '../../services/links/linkObserver';
import { LINK_READING_SCOPE } from '../../services/links/watchedApps';
import { logError } from '../../utils/logError';
import { selectIsForeground } from '../app/appSlice';
import { guardDemandChanged } from '../guard/guardSlice';
import { showNotificationAfter } from '../notifications/notificationThunks';
import { definePersistedSlice } from '../persistence/persistedSlice';
import { selectIsSliceUnreadable } from '../persistence/persistenceSlice';
import type { ListenerContext, StoreFeature } from '../types';

/** Some phones refuse to raise an activity from the background, and do not say so. */
const RAISE_TIMEOUT_MS = 2 * SECOND_MS;

const persistedSettings = definePersistedSlice({
  name: 'linkSettings',
  version: 1,
  schema: linkSettingsSchema,
  selectData: selectLinkSettings,
  createLoadedAction: linkSettingsLoaded,
});

const persistedBlocks = definePersistedSlice({
  name: 'linkBlocks',
  version: 1,
  schema: z.array(linkBlockSchema),
  selectData: selectLinkBlocks,
  createLoadedAction: linkBlocksLoaded,
});

function startCheckingLinks({ dispatch }: ListenerContext, linkSource: LinkSource): Unsubscribe {
  let observer: LinkObserver | undefined;

  async function checkObservation(observation: LinkObservation): Promise<void> {
    const checker = await dispatch(loadUrlChecker());
    observer ??= loadLinkServices().createLinkObserver();
    for (const observedThreat of observer.findThreats(observation, checker)) {
      dispatch(warnAboutLink(observedThreat, observation));
    }
  }

  return linkSource.onObservation((observation) => {
    checkObservation(observation).catch(logError);
  });
}

export const linksFeature: StoreFeature = {
  persistedSlices: [persistedSettings, persistedBlocks],
  startListeners: (context) => {
    const { dispatch, getState, ports, runWhile, watchState } = context;
    const { linkSource } = ports;
    if (linkSource === null) {
      return;
    }
    dispatch(linkSourceDetected());
    if (selectIsSliceUnreadable(getState(), persistedSettings.name)) {
      dispatch(linkProtectionToggled(linkSource.isReading()));
    }
    watchState(selectIsLinkProtectionEnabled, (isEnabled) => {
      if (isEnabled) {
        linkSource.startReading(LINK_READING_SCOPE);
      } else {
        linkSource.stopReading();
      }
      dispatch(guardDemandChanged({ feature: 'links', demand: isEnabled ? {} : null }));
    });
    runWhile(selectIsLinkProtectionEnabled, () => startCheckingLinks(context, linkSource));
    runWhile(
      (state) => !selectIsForeground(state) && selectLinkWarning(state),
      ({ threat }) =>
        dispatch(
          showNotificationAfter(RAISE_TIMEOUT_MS, {
            title: i18n.t(`links.threats.${threat.rule}.title`),
            body: i18n.t('links.warning.notificationBody', { host: threat.host }),
          }),
        ),
    );
  },
};
