export const cuppingRoutes = [];
