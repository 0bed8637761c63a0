import { create } from 'zustand'

/** Whether the server can be reached. Its last answer, or silence, outranks what the system says. */
export const useConnection = create(() => ({ isOnline: true }))

export function setOnline(isOnline: boolean): void {
  if (useConnection.getState().isOnline !== isOnline) useConnection.setState({ isOnline })
}
