export const courseScreens = {};
