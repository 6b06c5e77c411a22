import { formatMeasure } from '../utils/format.js';

/** The words of a storm alert, for the banner and the notification alike. */
export const stormWarning = ({ changeHpa }, settings) => ({
  title: 'Storm alert',
  body: `Pressure fell ${formatMeasure('pressureChange', Math.abs(changeHpa), settings)} within 3 hours. Strong wind or a storm may be coming.`,
});
