export function watchConnectivity(report: (online: boolean) => void): () => void {
  const stop = new AbortController()
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => report(navigator.onLine), {
      signal: stop.signal,
    })
  }
  report(navigator.onLine)
  return () => stop.abort()
}
