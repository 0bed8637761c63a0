export const levels = ['low', 'normal', 'high'] as const

export type Level = (typeof levels)[number]

interface Observations {
  appetite: Level
  mood: Level
  note: string | null
}

const linesOf = (note: string | null) => note?.split('\n') ?? []

/**
 * The note after someone rewrote `seen` as `written`. If another phone has changed it meanwhile,
 * only the lines that they removed or added are applied. Applying it twice changes nothing more.
 */
export function mergeNotes(current: string | null, seen: string | null, written: string | null) {
  if (current === seen) return written
  const [now, before, after] = [linesOf(current), linesOf(seen), linesOf(written)]
  const kept = now.filter(line => after.includes(line) || !before.includes(line))
  const added = after.filter(line => !before.includes(line) && !now.includes(line))
  return [...kept, ...added].join('\n').trim() || null
}

/** The form starts at "normal", so that never erases what someone else noticed. */
const mergeLevels = (earlier: Level, later: Level) => (later === 'normal' ? earlier : later)

/** One log out of two that were written for the same day. */
export const mergeLogs = (earlier: Observations, later: Observations): Observations => ({
  appetite: mergeLevels(earlier.appetite, later.appetite),
  mood: mergeLevels(earlier.mood, later.mood),
  note: mergeNotes(earlier.note, null, later.note),
})
