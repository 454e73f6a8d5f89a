import { once } from 'node:events'
import { createServer } from 'node:http'

/** A real OpenID provider on loopback, where `whoSignsIn` stands in for the sign-in form. */
export async function addIssuer(world, whoSignsIn = () => 'sample-subject') {
  const { default: Provider } = await import('oidc-provider')
  const server = createServer()
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const url = `http://127.0.0.1:${server.address().port}`
  const provider = new Provider(url, {
    clients: [
      {
        client_id: 'moments',
        token_endpoint_auth_method: 'none',
        redirect_uris: [`${world.url}/api/auth/oidc/callback`],
      },
    ],
    features: { devInteractions: { enabled: false } },
    pkce: { required: () => true },
    findAccount: (_ctx, accountId) => ({ accountId, claims: () => ({ sub: accountId }) }),
    ttl: { Interaction: 600, Session: 600, Grant: 600, AccessToken: 600, IdToken: 600 },
  })
  const serve = provider.callback()
  server.on('request', async (req, res) => {
    if (!req.url.startsWith('/interaction')) return serve(req, res)
    const accountId = whoSignsIn()
    const grant = new provider.Grant({ accountId, clientId: 'moments' })
    grant.addOIDCScope('openid')
    await provider.interactionFinished(req, res, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    })
  })
  await world.restart({
    OIDC_ISSUERS: JSON.stringify([
      { id: 'sample', name: 'Sample ID', url, clientId: 'moments' },
    ]),
  })
  return () => server.close().closeAllConnections()
}
