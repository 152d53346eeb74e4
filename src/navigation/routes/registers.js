export const REGISTERS_ROUTES = {};
