import { AppState } from 'react-native';
import NetInfo from '@react-native-community/netinfo';

type Unsubscribe = () => void;

export interface DeviceStatus {
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export function createNativeDeviceStatus(): DeviceStatus {
  // API requests establish reachability; NetInfo's default probe would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    subscribeToForeground: (listener) => {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(status === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
