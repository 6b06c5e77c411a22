export { setStringAsync as copy } from 'expo-clipboard';
