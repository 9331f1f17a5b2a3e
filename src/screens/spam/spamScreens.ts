export const spamScreens = {};
