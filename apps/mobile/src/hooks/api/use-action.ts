import { useMutation } from '@tanstack/react-query'
import { confirm, showError, showToast, type Question } from '../../store/overlays'

interface Options {
  /** Asked first. Nothing happens unless it is confirmed. */
  question?: Question
  /** The toast that says it worked. */
  done?: string
}

/** A write that needs a connection. A failure shows as a toast; `run` tells whether it worked. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  { question, done }: Options = {}
) {
  const { mutateAsync, isPending } = useMutation({ mutationFn: (input: Input) => perform(input) })

  async function run(input: Input): Promise<boolean> {
    if (question && !(await confirm(question))) return false
    try {
      await mutateAsync(input)
    } catch (error) {
      showError(error)
      return false
    }
    if (done) showToast(done)
    return true
  }

  return { run, isBusy: isPending }
}
