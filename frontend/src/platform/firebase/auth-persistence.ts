import { getReactNativePersistence } from 'firebase/auth';
import { secureStorage } from '../storage/secure-storage';

export const authPersistence = getReactNativePersistence(secureStorage);
