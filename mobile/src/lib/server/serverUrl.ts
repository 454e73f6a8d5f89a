/** Set when the app is built. The default reaches a development server from a simulator. */
export const SERVER_URL: string = (
  process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000'
).replace(/\/$/, '')
