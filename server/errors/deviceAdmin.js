export const DEVICE_ADMIN_ERRORS = {};
