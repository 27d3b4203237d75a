import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** Reports now, and at each change, whether the device has a network. Returns the way to stop. */
export function watchConnectivity(onChange) {
  const report = ({ isConnected }) => onChange(isConnected !== false);
  getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
