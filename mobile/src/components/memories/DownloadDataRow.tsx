import type { ReactNode } from 'react'
import { MenuRow } from '@/components/ui/MenuRow'
import { downloadMyData } from '@/lib/sharing/sharing'

export function DownloadDataRow(): ReactNode {
  return <MenuRow icon="download" label="Download my data" onPress={downloadMyData} />
}
