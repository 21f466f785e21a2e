export const APP_PORT = Number(process.env.PORT || 8081);
