export const appLockScreens = {};
