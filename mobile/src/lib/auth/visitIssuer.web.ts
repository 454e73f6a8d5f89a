export async function visitIssuer(url: string): Promise<void> {
  window.location.assign(url)
}
