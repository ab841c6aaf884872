export const DUTY_LOG_ROUTES = {};
