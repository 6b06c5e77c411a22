@tailwind base;
@tailwind components;
@tailwind utilities;

/* A browser would scroll the whole page to reach a field in a sheet that is still sliding in. */
#root {
  overflow: clip;
}
