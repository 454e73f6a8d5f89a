import type { Express } from 'express'
import helmet from 'helmet'
import { profileRoutes } from '../accounts/profile-routes'
import { signInRoutes } from '../accounts/sign-in-routes'
import type { Context } from '../context'
import { feedRoutes } from '../feed/routes'
import { mediaRoutes } from '../media/routes'
import { backOffice } from '../moderation/back-office'
import { reportRoutes } from '../moderation/reports'
import { memoryRoutes } from '../moments/memories'
import { momentRoutes } from '../moments/routes'
import { noticeRoutes } from '../notices/routes'
import { blockRoutes } from '../people/block-routes'
import { peopleRoutes } from '../people/people-routes'
import { requestRoutes } from '../people/request-routes'
import { themeRoutes } from '../themes/themes'
import { ticRoutes } from '../tics/routes'
import { uploadRoutes } from '../uploads/routes'
import { jsonErrors } from './errors'
import { type AllHandlers, mountApi } from './router'
import { webRouter } from './web'

const handlers: AllHandlers = {
  'GET /health': () => ({ status: 'ok' }),
  ...signInRoutes,
  ...profileRoutes,
  ...peopleRoutes,
  ...requestRoutes,
  ...blockRoutes,
  ...reportRoutes,
  ...feedRoutes,
  ...momentRoutes,
  ...memoryRoutes,
  ...uploadRoutes,
  ...ticRoutes,
  ...mediaRoutes,
  ...themeRoutes,
  ...noticeRoutes,
}

export function mountApp(app: Express, ctx: Context): void {
  app.disable('x-powered-by').disable('etag')
  app.set('trust proxy', ctx.settings.TRUST_PROXY)
  if (ctx.log.isLevelEnabled('debug')) {
    app.use((req, res, next) => {
      // The route's pattern, not the address: that can hold keys and search text.
      res.on('finish', () =>
        ctx.log.debug(
          { method: req.method, route: req.route?.path, status: res.statusCode },
          'request'
        )
      )
      next()
    })
  }
  mountApi(app, ctx, handlers)
  app.use(
    helmet({
      // "no-referrer" would blank the Origin header that the back office checks.
      referrerPolicy: { policy: 'same-origin' },
      contentSecurityPolicy: {
        directives: {
          imgSrc: ["'self'", 'data:', 'blob:'],
          mediaSrc: ["'self'", 'blob:'],
          connectSrc: ["'self'", 'blob:'],
          fontSrc: ["'self'"],
          styleSrc: ["'self'", "'unsafe-inline'"],
          upgradeInsecureRequests: null,
        },
      },
    })
  )
  app.use('/moderation', backOffice(ctx))
  app.use(webRouter(ctx.settings))
  app.use(jsonErrors(ctx.log))
}
