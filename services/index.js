import * as device from '../device/index.js';
import { createServices } from './createServices.js';

/** The one set of services, shared by the screens and the location task. */
export const services = createServices(device);
