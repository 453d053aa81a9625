// A page cannot open the browser's settings.
export const openNotificationSettings = null;

export const systemSwitches = () => [];
