import { useQuery } from '@tanstack/react-query'
import { api } from '../../lib/api'
import { keys } from '../../lib/queries/keys'

export const useMyBadges = () =>
  useQuery({ queryKey: keys.badges.mine, queryFn: () => api.listMyBadges(), staleTime: 0 })

export const useEarnedBadges = (id: string) =>
  useQuery({ queryKey: keys.badges.of(id), queryFn: () => api.listMemberBadges({ id }) })
