import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getAddresses } from '../addresses';

const [host = '', port] = (
  Platform.OS === 'web' ? window.location.host : (Constants.expoConfig?.hostUri ?? '')
).split(':');

export const devAddresses = getAddresses(host, Number(port));
