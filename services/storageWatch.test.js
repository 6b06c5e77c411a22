import { createStore } from 'zustand/vanilla';
import { watchStorage } from './storageWatch.js';

test('each new danger to a recording is notified once', () => {
  const storage = {
    state: createStore(() => ({ isNearlyFull: false })),
  };
  const recorder = { state: createStore(() => ({ phase: 'idle', writeError: null })) };
  const titles = [];
  watchStorage({ storage, recorder, notify: async ({ title }) => titles.push(title) });

  recorder.state.setState({ phase: 'recording' });
  storage.state.setState({ isNearlyFull: true });
  recorder.state.setState({ elapsedS: 1 });
  for (let fix = 0; fix < 3; fix++) recorder.state.setState({ writeError: new Error('No space') });
  expect(titles).toEqual(['Storage is almost full', 'Your track is not being stored']);

  storage.state.setState({ isNearlyFull: false });
  for (const writeError of [null, new Error('No space')]) recorder.state.setState({ writeError });
  expect(titles.slice(2)).toEqual(['Your track is not being stored']);
});
