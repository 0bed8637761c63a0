import { setStringAsync } from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import { i18n } from '../i18n'
import { showError, showToast, type MenuItem } from '../store/overlays'

export const copyItem = (text: string): MenuItem => ({
  label: i18n.t('common.copy'),
  icon: Copy,
  onPress: () => setStringAsync(text).then(() => showToast(i18n.t('common.copied')), showError),
})
