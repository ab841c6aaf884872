export const ROADSIDE_ROUTES = {};
