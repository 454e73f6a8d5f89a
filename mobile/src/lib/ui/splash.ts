import { SplashScreen } from 'expo-router'

void SplashScreen.preventAutoHideAsync()

export const hideSplash = (): void => SplashScreen.hide()

/** A phone's splash screen has no buttons. */
export const takeSplashChoice = (): '/join' | '/sign-in' | undefined => undefined
