export const hardwareScreens = {};
