import type { PhotoFiles } from '@whiskerhood/mobile/src/device/photo-files'

/** Keeps photos in the browser's Cache Storage, so that they outlast a reload. */
export async function openPhotoFiles(): Promise<PhotoFiles> {
  const folder = await caches.open('photos')
  const files = new Map<string, { blob: Blob; uri: string }>()
  const load = (name: string, blob: Blob) =>
    files.set(name, { blob, uri: URL.createObjectURL(blob) })

  for (const request of await folder.keys()) {
    const saved = await folder.match(request)
    if (saved) load(new URL(request.url).pathname.slice(1), await saved.blob())
  }

  const uriOf = (name: string) => files.get(name)?.uri ?? ''

  async function download(url: string, headers: Record<string, string>, name: string) {
    const reply = await fetch(url, { headers })
    if (!reply.ok) throw new Error(`${url} answered ${reply.status}`)
    const blob = await reply.blob()
    await folder.put(`/${name}`, new Response(blob))
    load(name, blob)
  }

  return {
    keep: (uri, name) => download(uri, {}, name),
    copy: (name, newName) => download(uriOf(name), {}, newName),
    download,
    uriOf,
    formPartOf: name => files.get(name)?.blob,
    remove(name) {
      files.delete(name)
      void folder.delete(`/${name}`)
    },
  }
}
