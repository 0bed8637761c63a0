/**
 * Keeps the runs of a task from overlapping. Each call is answered by a run that starts after it,
 * and the calls made during one run share the next.
 */
export function oneAtATime(task: () => Promise<void>): () => Promise<void> {
  let previous = Promise.resolve()
  let next: Promise<void> | undefined
  return () => {
    next ??= previous.then(() => {
      next = undefined
      return task()
    })
    previous = next.catch(() => undefined)
    return next
  }
}
