import { type Position, roundPosition } from '@keenwell/domain/matching/distance';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

export type PositionResult = { status: 'found'; position: Position } | { status: 'denied' | 'unavailable' };

export interface LocationProvider {
  /** The position is rounded to about 1 km before it leaves the device. */
  getPosition(): Promise<PositionResult>;
}

export const locationProvider: LocationProvider = {
  async getPosition() {
    try {
      if (!(await requestForegroundPermissionsAsync()).granted) return { status: 'denied' };
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
      return { status: 'found', position: roundPosition({ lat: coords.latitude, lng: coords.longitude }) };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
