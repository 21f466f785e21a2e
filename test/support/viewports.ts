export const PHONE = { width: 360, height: 640 };
export const TABLET = { width: 820, height: 1180 };
export const TABLET_LANDSCAPE = { width: 1366, height: 1024 };
