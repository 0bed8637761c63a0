import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { confirm } from '../store/overlays'

interface Options {
  title?: string
  body?: string
  onDiscard?: () => void
}

/**
 * Asks before a screen with unsaved input is left, by button, gesture or Android's back.
 * Call the returned function once the input is saved, before navigating away.
 */
export function useLeaveGuard(hasInput: boolean, { title, body, onDiscard }: Options = {}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isSaved = useRef(false)

  async function mayLeave(): Promise<boolean> {
    const discards = await confirm({
      title: title ?? t('common.discardChanges'),
      body: body ?? t('common.discardChangesBody'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    })
    if (discards) onDiscard?.()
    return discards
  }

  usePreventRemove(hasInput, ({ data }) => {
    const leave = () => navigation.dispatch(data.action)
    if (isSaved.current) leave()
    else void mayLeave().then(may => may && leave())
  })

  return () => {
    isSaved.current = true
  }
}
