import { readFile } from 'node:fs/promises'
import { parseLink } from '@moments/core'
import { Router } from 'express'
import type { Calendar } from '../../base/clock'
import type { Db } from '../../base/db'
import { packagePath } from '../../base/paths'
import { previewOf } from '../../records/link-previews'
import { linkPage } from './link-page'

export function linkRouter(needs: Calendar & { db: Db; publicUrl: string }): Router {
  return Router().get(/^\/[mi]\//, async (req, res, next) => {
    const link = parseLink(req.path)
    if (!link) return next()
    res.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex, nofollow' })
    if (link.path !== req.path) return res.redirect(link.path)
    const shell = await readFile(packagePath('dist/web/index.html'), 'utf8')
    res.send(linkPage(shell, previewOf(needs, link.path), needs.publicUrl))
  })
}
