export const APP_PORT = 8081;
export const PACKS_PORT = 8082;
