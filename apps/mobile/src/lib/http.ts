import { ApiError, type HttpReply, type HttpRequest, type Transport } from '@whiskerhood/shared'
import { setOnline } from '../store/connection'

/** How long a call may stand still. A slow upload that keeps moving is not cut off. */
export const TIMEOUT_MS = 15_000

/** Uses XMLHttpRequest, because fetch cannot report an upload's progress. */
export const sendRequest = (serverUrl: string, request: HttpRequest) =>
  new Promise<HttpReply>((resolve, reject) => {
    const { method, path, headers, body, onProgress } = request
    const xhr = new XMLHttpRequest()
    const giveUp = () => {
      reject(new ApiError('timeout'))
      xhr.abort()
    }
    let timer = setTimeout(giveUp, TIMEOUT_MS)

    xhr.open(method, serverUrl + path)
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value)
    if (onProgress) {
      xhr.upload.onprogress = ({ loaded, total }) => {
        clearTimeout(timer)
        timer = setTimeout(giveUp, TIMEOUT_MS)
        onProgress(loaded / total)
      }
    }
    xhr.onloadend = () => clearTimeout(timer)
    xhr.onerror = () => {
      setOnline(false)
      reject(new ApiError('offline'))
    }
    xhr.onload = () => {
      setOnline(true)
      const retryAfter = xhr.getResponseHeader('retry-after')
      resolve({ status: xhr.status, text: xhr.responseText, retryAfter })
    }
    xhr.send(body)
  })

interface TransportOptions {
  serverUrl: string
  authHeaders: Record<string, string>
  signal: AbortSignal
  onTokenRefused: () => void
}

/** Speaks for one account. After `signal` aborts, nothing is sent and no reply is handed on. */
export function createTransport(options: TransportOptions): Transport {
  const { serverUrl, authHeaders, signal, onTokenRefused } = options
  const requireOpen = () => {
    if (signal.aborted) throw new ApiError('unauthorized')
  }
  return async request => {
    requireOpen()
    const headers = { ...request.headers, ...authHeaders }
    const reply = await sendRequest(serverUrl, { ...request, headers })
    requireOpen()
    if (reply.status === 401 && authHeaders.authorization) onTokenRefused()
    return reply
  }
}
