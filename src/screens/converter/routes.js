export const converterRoutes = [];
