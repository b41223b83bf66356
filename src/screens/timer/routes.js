export const timerRoutes = [];
