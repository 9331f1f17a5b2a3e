export const linkScreens = {};
