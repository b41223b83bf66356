export const checkRoutes = [];
