import { Linking } from 'react-native'
import { SERVER_URL } from '@/lib/server/serverUrl'

type ServerPage = '/guidelines' | '/privacy' | '/moderation'

/** Opens one of the server's own pages beside the app, so that nothing typed is lost. */
export const openPage = (path: ServerPage): Promise<void> =>
  Linking.openURL(SERVER_URL + path)
