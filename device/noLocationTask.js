// A browser runs nothing in the background.
export const BATCH_MS = 0;
export const hasTask = async () => false;
export const defineTask = () => {};
