import type { ReactNode } from 'react'
import { IconButton } from '@/components/ui/IconButton'

type Props = { muted: boolean; onChange: (muted: boolean) => void }

export function SoundButton({ muted, onChange }: Props): ReactNode {
  return (
    <IconButton
      overMedia
      label={muted ? 'Turn sound on' : 'Turn sound off'}
      icon={muted ? 'volume-x' : 'volume-2'}
      onPress={() => onChange(!muted)}
    />
  )
}
