import { useRoute } from '@react-navigation/native'
import { useEffect } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { useMember, useSession } from '../store/session'

const keptInputs = new Map<string, FieldValues>()

/** A refused token closes a member's forms. This refills one once that member is signed in again. */
export function useKeptInput<Typed extends FieldValues>(
  form: Pick<UseFormReturn<Typed>, 'getValues' | 'reset'>
): void {
  const { getValues, reset } = form
  const key = [useMember()?.id, useRoute().key].join('/')

  useEffect(() => {
    const kept = keptInputs.get(key) as Typed | undefined
    keptInputs.delete(key)
    if (kept) reset(kept, { keepDefaultValues: true })
    return () => {
      if (useSession.getState().wasRefused) keptInputs.set(key, getValues())
    }
  }, [key, getValues, reset])
}
