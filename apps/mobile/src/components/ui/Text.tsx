import { clsx } from 'clsx'
import { Text as NativeText, type TextProps } from 'react-native'
import { useColors } from '../../hooks/use-theme'
import { maxTextScale, type ColorRole } from '../../theme/tokens'

const variants = {
  section: 'font-strong text-section',
  title: 'font-strong text-title',
  tabHeader: 'font-heavy text-title',
  header: 'font-heavy text-header',
  body: 'font-regular text-body',
  bodyStrong: 'font-strong text-body',
  small: 'font-regular text-small',
  smallStrong: 'font-strong text-small',
  caption: 'font-regular text-caption',
  captionStrong: 'font-strong text-caption',
  tab: 'font-strong text-tab',
}

/** Large type grows less than small, as the system's own does. */
const scaleLimits: Partial<Record<keyof typeof variants, number>> = {
  ...maxTextScale,
  tabHeader: maxTextScale.bar,
}

interface Props extends Omit<TextProps, 'style'> {
  variant?: keyof typeof variants
  color?: ColorRole
}

export const Text = ({ variant = 'body', color = 'ink', className, ...props }: Props) => (
  <NativeText
    maxFontSizeMultiplier={scaleLimits[variant] ?? maxTextScale.body}
    className={clsx(variants[variant], className)}
    style={{ color: useColors()[color] }}
    {...props}
  />
)
