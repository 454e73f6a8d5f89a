/** Read as the page opens, before the router rewrites the address. */
const answer = window.location.search.slice(1)

export const issuerAnswer = (): string => answer

export async function visitIssuer(url: string): Promise<void> {
  window.location.assign(url)
}
