export const blendRoutes = [];
