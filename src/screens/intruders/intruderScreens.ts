export const intruderScreens = {};
