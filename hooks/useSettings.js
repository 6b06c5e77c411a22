import { useStore } from 'zustand';
import { services } from '../services/index.js';

export const useSettings = () => useStore(services.settings.state);
