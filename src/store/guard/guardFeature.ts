import { createSelector } from '@reduxjs/toolkit';

import { guardStatusChanged, selectGuardDemands } from './guardSlice';
import { i18n } from '../../i18n';
import type { GuardRequest } from '../../ports/guardService';
import { selectLanguage } from '../app/appSlice';
import type { StoreFeature } from '../types';

const selectGuardRequest = createSelector(
  [selectGuardDemands, selectLanguage],
  (demandsByFeature, language): GuardRequest | null => {
    const demands = Object.values(demandsByFeature).filter((demand) => demand !== null);
    if (demands.length === 0) {
      return null;
    }
    const t = i18n.getFixedT(language);
    const needsMicrophone = demands.some((demand) => demand.needsMicrophone);
    return {
      notification: {
        title: t('shell.guard.title'),
        body: t(needsMicrophone ? 'shell.guard.listening' : 'shell.guard.running'),
      },
      needsWakeLock: demands.some((demand) => demand.needsWakeLock),
      needsMicrophone,
      needsCamera: demands.some((demand) => demand.needsCamera),
    };
  },
);

export const guardFeature: StoreFeature = {
  startListeners: ({ dispatch, ports: { guardService }, watchState }) => {
    if (guardService === null) {
      return;
    }
    guardService.onStatusChange((status) => dispatch(guardStatusChanged(status)));
    dispatch(guardStatusChanged(guardService.getStatus()));
    watchState(selectGuardRequest, (request) => guardService.applyRequest(request));
  },
};
