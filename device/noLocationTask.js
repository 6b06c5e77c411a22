// A browser runs nothing in the background.
export const hasTask = async () => false;
export const defineTask = () => {};
export const requestAlways = async () => {};
