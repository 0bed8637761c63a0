import type { UseQueryResult } from '@tanstack/react-query'
import { hasErrorCode } from '@whiskerhood/shared'
import type { ReactNode } from 'react'
import { ErrorState } from './ErrorState'
import { Skeleton } from './Skeleton'

/** A query's data, kept through a failed refresh unless the server says that it is gone. */
export const shownData = <Data,>({ data, error }: UseQueryResult<Data>) =>
  hasErrorCode(error, 'not_found') ? undefined : data

interface Props<Data> {
  query: UseQueryResult<Data>
  bones: ReactNode
  /** Left out by a screen that is framed anew once it has the data. */
  children?: (data: Data) => ReactNode
}

/** The loading and error states of one thing from the server. */
export function QueryView<Data>({ query, bones, children }: Props<Data>) {
  const data = shownData(query)
  if (data !== undefined) return children?.(data)
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />
  }
  return <Skeleton>{bones}</Skeleton>
}
