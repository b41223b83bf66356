export const examRoutes = [];
