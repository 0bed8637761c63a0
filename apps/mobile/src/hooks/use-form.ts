import { zodResolver } from '@hookform/resolvers/zod'
import { issuesIn } from '@whiskerhood/shared'
import { useEffect, useRef } from 'react'
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form'
import type { z } from 'zod'
import { useAccount } from '../store/session'
import { saveDraft } from './use-draft'
import { useLanguage } from './use-language'

/** A form checked by the contract's own schema, with its errors in the reader's language. */
export function useCheckedForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>
) {
  const resolver = zodResolver(schema, issuesIn(useLanguage()))
  return useForm<Typed, unknown, Checked>({ resolver, defaultValues })
}

/** A checked form that is saved as a draft at every change, until `discardDraft` is called. */
export function useDraftForm<Typed extends FieldValues, Checked>(
  key: string,
  schema: z.ZodType<Checked, Typed>,
  empty: NoInfer<Partial<Typed>>
) {
  const saved = useAccount().drafts.store.getState()[key] as Partial<Typed> | undefined
  const form = useCheckedForm(schema, { ...empty, ...saved } as DefaultValues<Typed>)
  const { subscribe } = form
  const isDiscarded = useRef(false)
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          // A late change, such as the keyboard's last correction, must not revive what was sent.
          if (!isDiscarded.current) saveDraft(key, values)
        },
      }),
    [subscribe, key]
  )

  function discardDraft(): void {
    isDiscarded.current = true
    saveDraft(key, undefined)
  }

  return { form, discardDraft }
}
