export type Verdict = 'approve' | 'hold' | 'reject'

export const THRESHOLDS = { clear: 0.3, reject: 0.85, holdQuick: 0.7, holdCareful: 0.5 }
export type Thresholds = typeof THRESHOLDS

/** The quick model clears most frames. The careful one is asked only about the rest. */
export async function verdictFor(
  quick: number,
  askCareful: () => Promise<number>,
  at: Thresholds
): Promise<Verdict> {
  if (quick < at.clear) return 'approve'
  const careful = await askCareful()
  if (quick >= at.reject && careful >= at.reject) return 'reject'
  return quick < at.holdQuick && careful < at.holdCareful ? 'approve' : 'hold'
}

export function strictest(a: Verdict, b: Verdict): Verdict {
  return a === 'reject' || b === 'approve' ? a : b
}
