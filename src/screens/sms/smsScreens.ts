export const smsScreens = {};
