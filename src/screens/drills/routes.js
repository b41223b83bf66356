export const drillRoutes = [];
