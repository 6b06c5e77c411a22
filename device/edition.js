// What the demo replaces, apart from the hardware.
export const isDemo = false;
export const storageName = 'outdoor-tracker';
export const demoScenes = null;
export const takeEarlierSamples = () => [];
