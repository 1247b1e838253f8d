export const tournamentScreens = {};
