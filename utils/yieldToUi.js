/** Lets the interface draw and answer taps in the middle of a long job. */
export const yieldToUi = () => new Promise((resolve) => setTimeout(resolve, 0));
