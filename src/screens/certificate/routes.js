export const certificateRoutes = [];
