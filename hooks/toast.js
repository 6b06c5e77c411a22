export * from '../commands/toast.js';
