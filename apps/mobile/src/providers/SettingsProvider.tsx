import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useLayoutEffect, useState, type PropsWithChildren } from 'react'
import { ThemeScope } from '../components/ui/ThemeScope'
import { useDevice } from '../device/device'
import { phoneLanguage } from '../hooks/use-language'
import { useScheme } from '../hooks/use-theme'
import { i18n } from '../i18n'
import { restoreSettings, useSettings } from '../store/settings'
import { fonts } from '../theme/fonts'

/** Applies the theme, language and fonts. Until they are loaded the splash screen stays up. */
export function SettingsProvider({ children }: PropsWithChildren) {
  const { setSystemTheme } = useDevice()
  const { theme, language } = useSettings()
  const scheme = useScheme()
  const [hasFonts, fontError] = useFonts(fonts)
  const [hasSettings, setHasSettings] = useState(false)

  useEffect(() => {
    void Promise.allSettled([restoreSettings()]).then(() => setHasSettings(true))
  }, [])
  useLayoutEffect(() => setSystemTheme(theme), [setSystemTheme, theme])
  useLayoutEffect(() => void i18n.changeLanguage(language ?? phoneLanguage()), [language])

  if (!hasSettings || !(hasFonts || fontError)) return null
  return (
    <ThemeScope>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeScope>
  )
}
