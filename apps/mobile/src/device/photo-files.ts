/**
 * Photos that the app must not lose, in a place that the system does not clear. They go by
 * name, because iOS moves an app's folder when the app is updated.
 */
export interface PhotoFiles {
  keep(uri: string, name: string): Promise<void>
  copy(name: string, newName: string): Promise<void>
  download(url: string, headers: Record<string, string>, name: string): Promise<unknown>
  uriOf(name: string): string
  /** What to append to a form to upload the file, unless the file is gone. */
  formPartOf(name: string): Blob | undefined
  remove(name: string): void
}
