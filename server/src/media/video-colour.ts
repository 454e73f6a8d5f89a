export type ColourTags = {
  color_space?: string
  color_primaries?: string
  color_transfer?: string
}
export type VideoColour = { matrix: string; primaries: string; transfer: string }

const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084']
const WIDE_PRIMARIES = ['bt2020', 'smpte431', 'smpte432']
/** Each tag that names a known matrix, and that matrix. */
const MATRICES: Record<string, string> = {
  bt709: 'bt709',
  bt470bg: 'smpte170m',
  smpte170m: 'smpte170m',
  bt2020: 'bt2020nc',
  bt2020nc: 'bt2020nc',
  bt2020c: 'bt2020nc',
  smpte431: 'bt709',
  smpte432: 'bt709',
}

export const HDR_TO_LINEAR =
  'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0'

/** A tag that is missing, reserved or unknown takes the value that is usual with the others. */
export function colourOf(tags: ColourTags, shortSide: number): VideoColour {
  const { color_space = '', color_primaries = '', color_transfer = '' } = tags
  const hdr = HDR_TRANSFERS.includes(color_transfer)
  const isBt2020 = hdr || color_transfer.startsWith('bt2020')
  const usual = isBt2020 ? 'bt2020nc' : shortSide >= 720 ? 'bt709' : 'smpte170m'
  const matrix = MATRICES[color_space] ?? MATRICES[color_primaries] ?? usual
  const isUntaggedWide = !(color_primaries in MATRICES) && (hdr || matrix === 'bt2020nc')
  const named = WIDE_PRIMARIES.includes(color_primaries) ? color_primaries : 'bt709'
  return {
    matrix,
    primaries: isUntaggedWide ? 'bt2020' : named,
    transfer: hdr ? color_transfer : 'bt709',
  }
}

/** Filters that scale to `size`, given as "width:height", and convert to BT.709. */
export function scaleToBt709(
  size: string,
  { matrix, primaries, transfer }: VideoColour
): string {
  const name = matrix.replace(/nc$/, '')
  const scale = `scale=${size}:in_color_matrix=${name}:out_range=tv:out_color_matrix`
  const hdr = HDR_TRANSFERS.includes(transfer)
  if (!hdr && primaries === 'bt709') return `${scale}=bt709`
  return [
    `${scale}=${name},format=yuv444p10le`,
    `setparams=range=tv:colorspace=${matrix}:color_primaries=${primaries}:color_trc=${transfer}`,
    ...(hdr ? [HDR_TO_LINEAR] : []),
    'zscale=p=bt709:t=bt709:m=bt709:r=tv',
  ].join(',')
}
