export { randomUUID as createListId } from 'expo-crypto';
