import { File, Paths } from 'expo-file-system'
import type { PhotoFiles } from '../src/device/photo-files'

const kept = (name: string) => new File(Paths.document, name)

export const photoFiles: PhotoFiles = {
  keep: (uri, name) => new File(uri).move(kept(name)),
  copy: (name, newName) => kept(name).copy(kept(newName)),
  download: (url, headers, name) =>
    File.downloadFileAsync(url, kept(name), { headers, idempotent: true }),
  uriOf: name => kept(name).uri,
  formPartOf(name) {
    const file = kept(name)
    // React Native's XMLHttpRequest takes this in place of a Blob, and streams it from disk.
    return file.exists ? ({ uri: file.uri, name, type: file.type } as unknown as Blob) : undefined
  },
  remove(name) {
    if (kept(name).exists) kept(name).delete()
  },
}
