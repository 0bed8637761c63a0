import type { ReportTargetType } from '@whiskerhood/shared'
import type { LucideIcon } from 'lucide-react-native'
import { create } from 'zustand'
import { describeError } from '../i18n'
import type { AnyPhoto } from '../lib/photos/local-photos'

export interface MenuItem {
  label: string
  icon: LucideIcon
  isDestructive?: boolean
  onPress: () => unknown
}

export interface Question {
  title: string
  body: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

export interface ReportRequest {
  targetType: ReportTargetType
  targetId: string
  /** Takes the item off the screen, if the server answers that it is now hidden. */
  onHidden?: () => unknown
}

interface Overlays {
  menu?: { key: number; items: MenuItem[] }
  dialog?: Question & { answer: (isConfirmed: boolean) => void }
  report?: ReportRequest & { id: string }
  toast?: { key: number; text: string }
  viewer?: { photos: AnyPhoto[]; firstIndex: number }
}

/** What lies over the screens. One host draws each, so a list's rows need none of their own. */
export const useOverlays = create<Overlays>(() => ({}))

export const dismiss = (overlay: keyof Overlays) => useOverlays.setState({ [overlay]: undefined })

/** The way to close each open sheet, whether a host or a screen draws it. */
export const useOpenSheets = create<(() => void)[]>(() => [])

export function closeOverlays(): void {
  useOverlays.getState().dialog?.answer(false)
  dismiss('viewer')
  for (const close of useOpenSheets.getState()) close()
}

let nextKey = 0

/** Opens a bottom sheet of actions. A `false` entry is left out. */
export const showMenu = (items: (MenuItem | false)[]) =>
  useOverlays.setState({ menu: { key: nextKey++, items: items.filter(item => item !== false) } })

export const confirm = (question: Question) =>
  new Promise<boolean>(resolve => {
    useOverlays.getState().dialog?.answer(false)
    const answer = (isConfirmed: boolean) => {
      dismiss('dialog')
      resolve(isConfirmed)
    }
    useOverlays.setState({ dialog: { ...question, answer } })
  })

export const showToast = (text: string) => useOverlays.setState({ toast: { key: nextKey++, text } })

export const showError = (error: unknown) => showToast(describeError(error))

export const viewPhotos = (photos: AnyPhoto[], firstIndex = 0) =>
  useOverlays.setState({ viewer: { photos, firstIndex } })
