import { standardPressureHpa } from '../sensing/atmosphere.js';
import { VALLEY, withoutFix } from './routes.js';

export const BY_MINUTES = { stepS: 60 };

export const indoors = (changeHpa) =>
  withoutFix({ ...VALLEY, pressureHpa: standardPressureHpa(VALLEY.altM) + changeHpa });

/** Leaves the app closed for a while, and opens it for a look at `route`. */
export async function lookAfter({ phone }, closedS, route) {
  await phone.lock();
  phone.follow(route);
  await phone.wait(closedS, { stepS: closedS });
  await phone.unlock();
  await phone.wait(15, { stepS: 5 });
}
