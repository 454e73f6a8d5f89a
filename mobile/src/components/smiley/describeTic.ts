import { formatGift, TICS, type TicLevel } from '@moments/core'

export function describeTic(level: TicLevel): string {
  return `${TICS[level].name}, +${formatGift(TICS[level].minutes)}`
}
