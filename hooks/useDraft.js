import { create } from 'zustand';

const useDrafts = create(() => ({}));

/** Like useState for a text field, but closing its sheet or screen does not lose what was typed. */
export function useDraft(key, initialText = '') {
  const text = useDrafts((drafts) => drafts[key] ?? initialText);
  return [text, (next) => useDrafts.setState({ [key]: next })];
}
