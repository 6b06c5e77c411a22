import { basename } from 'node:path';

/** Prints one JSON line per file, in order. A file that fails is reported and does not stop the rest. */
export async function eachFile(paths, resultOf) {
  const fail = (message) => {
    console.error(message.replace(/\s*[\r\n]\s*/g, ' '));
    process.exitCode = 1;
  };

  if (paths.length === 0) {
    const script = process.env.npm_lifecycle_event;
    fail(`Usage: ${script ? `npm run -s ${script} --` : basename(process.argv[1])} FILE…`);
  }
  for (const file of paths) {
    try {
      console.log(JSON.stringify({ file, ...(await resultOf(file)) }));
    } catch (error) {
      fail(`${file}: ${error.message.replace(`${error.code}: `, '')}`);
    }
  }
}
