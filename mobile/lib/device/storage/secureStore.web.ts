// A browser has no safer place than the vault.
export { sealedStore as secureStore } from './sealedStore';
