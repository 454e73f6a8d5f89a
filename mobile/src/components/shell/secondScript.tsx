// In the web build, whatever is not on the way from a link to its smiley is in a second
// script. scripts/web-split.mjs decides what that is, and puts these stand-ins in its place.

import { type ComponentType, type ReactNode, useEffect, useState } from 'react'
import { LoadState } from '@/components/ui/LoadState'

type Modules = Record<string, Record<string, ComponentType>>
type StandIn = (module: string, name: string) => ComponentType

const reload = (): void => window.location.reload()

/** It loads beside the first, except on a moment's link, where it waits until it is needed. */
export function secondScript(importIt: () => Promise<{ modules: Modules }>): StandIn {
  let loaded: Modules | undefined
  async function load(): Promise<Modules> {
    loaded = (await importIt()).modules
    return loaded
  }
  if (!window.location.pathname.startsWith('/m/')) load().catch(() => {})

  return (module, name) =>
    function Later(props: object): ReactNode {
      const [modules, setModules] = useState(loaded)
      const [error, setError] = useState<unknown>()
      useEffect(() => {
        if (!modules) load().then(setModules, setError)
      }, [modules])
      const Real = modules?.[module]?.[name]
      if (Real) return <Real {...props} />
      // A browser never asks again for a script that failed, short of a reload.
      return <LoadState query={{ isFetching: !error, error, refetch: reload }} />
    }
}
