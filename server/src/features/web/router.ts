import { invitePath, momentPath } from '@moments/core'
import { type RequestHandler, Router } from 'express'
import staticCompressed from 'express-static-gzip'
import { notFound } from '../../base/errors'
import { packagePath } from '../../base/paths'
import type { Settings } from '../../base/settings'

/** The app's web build, and the files that let its links open the phone app. */
export function webRouter(settings: Settings): Router {
  const router = Router()
  const root = packagePath('dist/web')
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = settings

  if (IOS_APP_ID) {
    const components = [{ '/': momentPath('*') }, { '/': invitePath('*') }]
    router.get('/.well-known/apple-app-site-association', (_req, res) => {
      res.json({ applinks: { details: [{ appIDs: [IOS_APP_ID], components }] } })
    })
  }
  if (ANDROID_PACKAGE && ANDROID_CERT_SHA256) {
    const target = {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256,
    }
    router.get('/.well-known/assetlinks.json', (_req, res) => {
      res.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }])
    })
  }

  const files = (serveStatic: { immutable?: boolean; maxAge: string }): RequestHandler =>
    staticCompressed(root, {
      index: false,
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic,
    })
  // These have their content's hash in their names. The others must be asked for each time.
  router.get(/^\/assets\//, files({ immutable: true, maxAge: '1y' }))
  router.get(/^\/[\w-]+\.\w+$/, files({ maxAge: '0' }))
  router.get(/^\/(?!_)[^.]*$/, (_req, res) => res.sendFile('index.html', { root }))
  return router.use(() => {
    throw notFound()
  })
}
