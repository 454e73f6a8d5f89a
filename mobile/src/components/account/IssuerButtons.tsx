import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { beginOidc, type Newcomer } from '@/lib/auth/oidc'
import { accountApi } from '@/state/account/api'

/** A button for each OpenID Connect issuer. For a newcomer, it may create an account. */
export function IssuerButtons({ newcomer }: { newcomer?: Newcomer }): ReactNode {
  return accountApi
    .useServerInfoQuery()
    .data?.issuers.map(({ id, name }) => (
      <Button
        key={id}
        look="quiet"
        label={`${newcomer ? 'Continue' : 'Sign in'} with ${name}`}
        onPress={() => beginOidc(id, newcomer)}
      />
    ))
}
