import type { CSSProperties } from 'react'

/** Without this, a browser draws the picture again for each step of its filter. */
export const OWN_LAYER: CSSProperties = { willChange: 'filter' }
