import type { RootState } from '../types';

export const selectHasLockPrompt: (state: RootState) => boolean = () => false;
