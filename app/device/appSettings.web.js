export const openAppSettings = null;
