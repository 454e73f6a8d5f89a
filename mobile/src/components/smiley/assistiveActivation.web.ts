import type { DOMAttributes } from 'react'

/** A click that no pointer made (`detail` is 0) comes from a keyboard or a screen reader. */
export function assistiveActivation(activate: () => void): DOMAttributes<HTMLElement> {
  return {
    onClick: ({ detail }) => detail === 0 && activate(),
    // A long touch would open the browser's menu and end the hold.
    onContextMenu: (event) => event.preventDefault(),
  }
}
