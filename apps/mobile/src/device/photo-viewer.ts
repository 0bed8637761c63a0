import type { ComponentType } from 'react'

/** Full-screen photos to page through and zoom. The app supplies the bars that lie over them. */
export interface PhotoViewerProps {
  photos: { uri: string; headers?: Record<string, string> }[]
  firstIndex: number
  onClose: () => void
  Header: ComponentType<{ imageIndex: number }>
  Footer: ComponentType<{ imageIndex: number }>
}
