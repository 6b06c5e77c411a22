import { clipboard } from '../device/index.js';

export const { copy } = clipboard;
