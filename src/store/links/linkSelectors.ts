import type { RootState } from '../types';

export const selectHasLinkWarning: (state: RootState) => boolean = () => false;

export const selectIsLinkProtectionOff: (state: RootState) => boolean = () => false;
