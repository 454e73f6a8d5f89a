import type { ErrorRequestHandler, Express } from 'express'
import helmet from 'helmet'
import { ApiError, jsonErrors, notFound } from './base/errors'
import { type AllHandlers, mountApi } from './base/router'
import type { Context } from './context'
import { profileRoutes } from './features/accounts/profile-routes'
import { signInRoutes } from './features/accounts/sign-in-routes'
import { exportRoutes } from './features/export/routes'
import { feedRoutes } from './features/feed/routes'
import { mediaRoutes } from './features/files/routes'
import { memoryRoutes } from './features/memories/routes'
import { backOffice } from './features/moderation/back-office'
import { policyPages } from './features/moderation/policies'
import { reportRoutes } from './features/moderation/report-routes'
import { momentRoutes } from './features/moments/routes'
import { noticeRoutes } from './features/notices/routes'
import { blockRoutes } from './features/people/block-routes'
import { peopleRoutes } from './features/people/people-routes'
import { requestRoutes } from './features/people/request-routes'
import { healthRoutes } from './features/service/health'
import { themeRoutes } from './features/themes/routes'
import { ticRoutes } from './features/tics/routes'
import { avatarRoutes } from './features/uploads/avatar-routes'
import { uploadRoutes } from './features/uploads/routes'
import { mountTus } from './features/uploads/tus'
import { linkRouter } from './features/web/link-router'
import { webRouter } from './features/web/router'
import { FileFault, MediaGone, Outage } from './media/faults'
import { VideoToolDown } from './media/ffmpeg'
import { authenticate } from './records/sessions'

const handlers: AllHandlers<Context> = {
  ...healthRoutes,
  ...signInRoutes,
  ...profileRoutes,
  ...peopleRoutes,
  ...requestRoutes,
  ...blockRoutes,
  ...reportRoutes,
  ...feedRoutes,
  ...momentRoutes,
  ...memoryRoutes,
  ...exportRoutes,
  ...uploadRoutes,
  ...avatarRoutes,
  ...ticRoutes,
  ...mediaRoutes,
  ...themeRoutes,
  ...noticeRoutes,
}

/** The cause is for the log. */
const unavailable = (code: string, message: string, cause: Error): ApiError =>
  Object.assign(new ApiError(503, code, message), { cause })

/** `media` knows no HTTP, so its errors get their statuses here. */
const mediaErrors: ErrorRequestHandler = (error, _req, _res, next) => {
  if (error instanceof FileFault) {
    const status = /too_(large|many)/.test(error.code) ? 413 : 422
    next(new ApiError(status, error.code, error.message, { field: 'media' }))
  } else if (error instanceof VideoToolDown)
    next(unavailable('video_unavailable', error.message, error))
  else if (error instanceof Outage)
    next(
      unavailable(
        'media_unavailable',
        'That cannot be made right now. Try again later.',
        error
      )
    )
  else next(error instanceof MediaGone ? notFound() : error)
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
  mountTus(app, ctx)
  mountApi(app, ctx, handlers, (req, cookie) => authenticate(ctx, req, cookie))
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
  app.use(policyPages(ctx), linkRouter(ctx), webRouter(ctx.settings))
  app.use(mediaErrors, jsonErrors(ctx.log))
}
