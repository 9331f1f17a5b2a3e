export const batteryScreens = {};
