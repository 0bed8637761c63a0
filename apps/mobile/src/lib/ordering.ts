interface Dated {
  id: string
  createdAt: string
}

/** Compares as the server sorts: by time, and then by id. */
export function oldestFirst(a: Dated, b: Dated): number {
  const [first, second] = [a.createdAt + a.id, b.createdAt + b.id]
  return first < second ? -1 : Number(first > second)
}
