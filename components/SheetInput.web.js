// The sheet's own input calls a function on blur that react-native-web does not have.
export { TextInput as SheetInput } from 'react-native';
