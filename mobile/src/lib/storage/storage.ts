import { createMMKV } from 'react-native-mmkv'

/** Small values that are not secret. In a browser this is localStorage. */
export const storage = createMMKV({ id: 'moments' })
