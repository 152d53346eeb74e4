export const PHOTOS_ROUTES = {};
