import escapeHtml from 'escape-html'

export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | Html[] | string | number | null | false

function render(part: Part | undefined): string {
  if (part instanceof Html) return part.markup
  if (Array.isArray(part)) return part.map(render).join('')
  return escapeHtml(String(part || ''))
}

/** A template in which every value is text, unless it is itself such a template. */
export function html(pieces: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(pieces.map((piece, index) => piece + render(parts[index])).join(''))
}
