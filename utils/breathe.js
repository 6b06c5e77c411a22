/** Lets the interface draw and answer taps in the middle of a long job. */
export const breathe = () => new Promise((resolve) => setTimeout(resolve, 0));
