import type { Position } from '@packhorn/domain/geo/position';
import type { LatLng } from 'react-native-maps';

export const toLatLng = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });
export const toPosition = ({ latitude, longitude }: LatLng): Position => ({ lat: latitude, lng: longitude });
