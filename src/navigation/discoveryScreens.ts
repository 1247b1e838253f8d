export const discoveryScreens = {};
