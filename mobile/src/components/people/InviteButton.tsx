import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { useMe } from '@/hooks/useAccount'
import { shareLink } from '@/lib/sharing/sharing'

export function InviteButton(props: { label: string; small?: boolean }): ReactNode {
  const link = useMe()?.inviteUrl ?? ''
  return <Button {...props} onPress={() => shareLink('Be my friend on Moments:', link)} />
}
