import { useMember } from '../store/session'

/** The server would refuse whatever a suspended member wrote, so screens do not invite it. */
export const useIsSuspended = () => useMember()?.status === 'suspended'
