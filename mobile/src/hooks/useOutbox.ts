import { MINUTE } from '@moments/core'
import { useEffect } from 'react'
import { serverEvents } from '@/lib/server/socket'
import {
  askAfterDrafts,
  interrupt,
  resumeDrafts,
  selectPostedStatuses,
  settleDrafts,
} from '@/state/posting/outbox'
import { useAppDispatch, useAppSelector } from '@/state/store'

/** Keeps the signed-in account's drafts moving, with no help from their owner. */
export function useOutbox(): void {
  const dispatch = useAppDispatch()
  const online = useAppSelector((state) => state.device.online)
  const foreground = useAppSelector((state) => state.device.foreground)
  const statuses = useAppSelector(selectPostedStatuses)

  useEffect(() => {
    // A transfer in iOS's background session would wait unseen for the network.
    if (!online) interrupt()
    if (foreground || online) dispatch(resumeDrafts())
  }, [dispatch, online, foreground])

  useEffect(() => {
    if (statuses) dispatch(settleDrafts())
  }, [dispatch, statuses])

  useEffect(() => {
    const timer = setInterval(() => dispatch(resumeDrafts()), MINUTE)
    const stopListening = serverEvents.on(({ type }) => {
      if (type !== 'ready') return
      dispatch(resumeDrafts())
      void dispatch(askAfterDrafts())
    })
    return () => {
      clearInterval(timer)
      stopListening()
      interrupt()
    }
  }, [dispatch])
}
