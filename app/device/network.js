import { NetworkStateType, addNetworkStateListener, getNetworkStateAsync } from "expo-network";

const UNMETERED = [NetworkStateType.WIFI, NetworkStateType.ETHERNET];

export const network = {
  /** Tells `listener` what the system says now, and again at each change. */
  watch(listener) {
    const tell = ({ isConnected, type }) =>
      listener({ connected: isConnected !== false, wifi: UNMETERED.includes(type) });
    getNetworkStateAsync().then(tell);
    const subscription = addNetworkStateListener(tell);
    return () => subscription.remove();
  },
};
