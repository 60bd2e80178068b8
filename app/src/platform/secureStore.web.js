// A browser has no keychain.
export { store as secureStore } from './store';
