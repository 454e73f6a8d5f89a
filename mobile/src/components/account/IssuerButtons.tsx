import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { beginOidc } from '@/lib/auth/oidc'
import { accountApi } from '@/state/account/api'

/** A button for each OpenID Connect issuer. With a birth date, it may create an account. */
export function IssuerButtons({ birthDate }: { birthDate?: string }): ReactNode {
  return accountApi
    .useServerInfoQuery()
    .data?.issuers.map(({ id, name }) => (
      <Button
        key={id}
        look="quiet"
        label={`${birthDate ? 'Continue' : 'Sign in'} with ${name}`}
        onPress={() => beginOidc(id, birthDate)}
      />
    ))
}
