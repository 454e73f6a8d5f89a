import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { useReply } from '@/hooks/useServerData'
import { beginOidc } from '@/lib/oidc'

/** A button for each OpenID Connect issuer. With a birth date, it may create an account. */
export function IssuerButtons({ birthDate }: { birthDate?: string }): ReactNode {
  return useReply('GET /server').reply?.issuers.map(({ id, name }) => (
    <Button
      key={id}
      look="quiet"
      label={`${birthDate ? 'Continue' : 'Sign in'} with ${name}`}
      onPress={() => beginOidc(id, birthDate)}
    />
  ))
}
