export const PHONE = { width: 360, height: 640 };
export const TABLET = { width: 820, height: 1180 };
