import { isOver, type Moment } from '@moments/core'
import { useEffect, useState } from 'react'
import { serverNow } from '@/lib/server/serverClock'
import { watchMoment } from '@/lib/server/socket'
import { endOf } from '@/state/feed/fading'
import { useAppSelector } from '@/state/store'

type Watched = {
  moment: Moment | undefined
  /** The moment as it last was, if its time ran out while it was shown. */
  ended: Moment | undefined
}

/** A moment that is on screen, kept current through the socket. */
export function useWatchedMoment(id: string): Watched {
  const moment = useAppSelector((state) => state.moments.byId[id])
  const [lastLive, setLastLive] = useState<Moment>()
  useEffect(() => watchMoment(id), [id])
  const isLive = moment?.status === 'live'
  if (isLive && moment !== lastLive) setLastLive(moment)
  const ranOut = !isLive && lastLive?.id === id && isOver(endOf(lastLive), serverNow())
  return { moment, ended: ranOut ? lastLive : undefined }
}
