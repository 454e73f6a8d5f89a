import NetInfo from '@react-native-community/netinfo'
import { apiUrl } from './http'

// Left alone, NetInfo probes a Google address. Whether there is a network is all we ask it.
NetInfo.configure({
  reachabilityUrl: apiUrl('/health'),
  reachabilityShouldRun: () => false,
})

export function watchConnectivity(report: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false))
}
