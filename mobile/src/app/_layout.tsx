import Feather from '@expo/vector-icons/Feather'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { useFonts } from 'expo-font'
import { DarkTheme, DefaultTheme, Slot, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect } from 'react'
import { Providers } from '@/components/shell/Providers'
import { revokeAbandonedTokens } from '@/lib/auth/abandonedTokens'
import { startCrashReports } from '@/lib/diagnostics/crashReports'
import { hideSplash } from '@/lib/ui/splash'
import { useScheme } from '@/lib/ui/theme'

startCrashReports()
revokeAbandonedTokens()

export default function MomentsRoot(): ReactNode {
  const scheme = useScheme()
  const [loaded, error] = useFonts({ Inter_400Regular, Inter_700Bold, ...Feather.font })
  const ready = loaded || error !== null
  useEffect(() => {
    if (ready) hideSplash()
  }, [ready])
  if (!ready) return null
  return (
    <Providers>
      <ThemeProvider value={scheme === 'dark' ? DarkTheme : DefaultTheme}>
        <StatusBar style="auto" />
        <Slot />
      </ThemeProvider>
    </Providers>
  )
}
