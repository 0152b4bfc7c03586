// The phone's key-value storage.
export { default as storage } from '@react-native-async-storage/async-storage';
