import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { CardBones } from './CardBones'
import { QueryView } from './QueryView'
import { Screen } from './Screen'

interface Props<Data> {
  title: string
  query: UseQueryResult<Data>
  children: (data: Data) => ReactNode
}

/** Stands in for a form's screen until the thing that it edits has come. */
export function EditorLoader<Data>({ title, query, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data)
  return (
    <Screen title={title} isTask scrolls>
      <QueryView query={query} bones={<CardBones />}>
        {children}
      </QueryView>
    </Screen>
  )
}
