// A browser has no barometer and runs nothing in the background, so there is nothing to notify.
export const requestPermission = async () => true;
export const show = async () => {};
