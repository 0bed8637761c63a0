import { useMutation } from '@tanstack/react-query'
import type { Point } from '@whiskerhood/shared'
import { useDevice } from '../device/device'
import { locate } from '../lib/places/locate'

/** Finds the phone on request. An answer that comes after `cancel`, or after unmounting, is dropped. */
export function useLocate(onFound: (point: Point) => void) {
  const { locator } = useDevice()
  const { mutate, reset, data, variables, isPending } = useMutation({
    mutationFn: (options: { mayAsk: boolean }) => locate(locator, options),
  })

  return {
    start: (options = { mayAsk: true }) =>
      mutate(options, {
        onSuccess(found) {
          if (typeof found !== 'string') onFound(found)
        },
      }),
    cancel: reset,
    isBusy: isPending,
    /** Why it failed, if the person had asked for it. */
    fault: variables?.mayAsk && typeof data === 'string' ? data : undefined,
  }
}
