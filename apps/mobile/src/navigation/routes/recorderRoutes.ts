export const RECORDER_ROUTES = {};
