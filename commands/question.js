import { createStore } from 'zustand/vanilla';

/** The `{ title, text, choices }` that the user is being asked, or null. */
export const question = createStore(() => null);

export const ask = (next) => question.setState(next, true);
