import { eachFile } from './eachFile.js';

beforeEach(() => {
  jest.spyOn(console, 'log').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => {
  jest.restoreAllMocks();
  process.exitCode = undefined;
});

test('succeeds when every file does', async () => {
  await eachFile(['a'], async () => ({ rows: 1 }));
  expect(console.log.mock.calls).toEqual([['{"file":"a","rows":1}']]);
  expect(process.exitCode).toBeFalsy();
});

test('reports a failed file on one line, and goes on', async () => {
  await eachFile(['a', 'b', 'c'], async (file) => {
    if (file === 'b') throw new Error('two\nlines');
    return {};
  });
  expect(console.log.mock.calls).toEqual([['{"file":"a"}'], ['{"file":"c"}']]);
  expect(console.error.mock.calls).toEqual([['b: two lines']]);
  expect(process.exitCode).toBe(1);
});

test('shows the usage when given no files', async () => {
  await eachFile([], jest.fn());
  expect(console.error).toHaveBeenCalledWith(expect.stringMatching(/^Usage: .+ FILE…$/));
  expect(process.exitCode).toBe(1);
});
