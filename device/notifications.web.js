// A browser has no barometer and runs nothing in the background, so there is nothing to notify.
export const access = async () => 'granted';
export const requestAccess = async () => {};
export const show = async () => {};
export const dismiss = async () => {};
export const onAnswer = () => {};
