export const calculatorRoutes = [];
