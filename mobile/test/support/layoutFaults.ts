import { Dimensions } from 'react-native'
import { after, screen } from './app'
import { layOut, textOf } from './yoga'

const ROLES = ['button', 'link', 'radio', 'checkbox', 'switch', 'adjustable', 'slider']
const AXES = { x: 'width', y: 'height' }
const THUMB = 44
/** Rounding, and the error of an estimated text. */
const SLACK = 2

const isControl = ({ type, props }) =>
  /TextInput|Switch/.test(type) || ROLES.includes(props.role ?? props.accessibilityRole)
const isHidden = ({ props, style }) =>
  props['aria-hidden'] || props.accessibilityElementsHidden || style.display === 'none'
const nameOf = (view) =>
  view.props['aria-label'] ?? view.props.accessibilityLabel ?? textOf(view)
const scrollerOf = ({ holders }) => holders.find(({ type }) => type === 'RCTScrollView')

const fits = (inner, outer, axis) =>
  inner[axis] >= outer[axis] - SLACK &&
  inner[axis] + inner[AXES[axis]] <= outer[axis] + outer[AXES[axis]] + SLACK

/** Whether all of it can be brought into view, through every holder that clips or scrolls. */
function canBeSeen(control, axis) {
  let shown = control
  for (const holder of control.holders) {
    const scrolls =
      holder.type === 'RCTScrollView' &&
      (axis === 'x') === Boolean(holder.props.horizontal)
    const clips =
      ['hidden', 'scroll'].includes(holder.style.overflow) || !holder.holders[0]
    if (scrolls && holder[AXES[axis]] < THUMB) return false
    if (scrolls) shown = holder
    else if (clips && !fits(shown, holder, axis)) return false
  }
  return true
}

function coversMiddle(upper, lower) {
  const middle = { x: lower.x + lower.width / 2, y: lower.y + lower.height / 2 }
  return (
    !upper.holders.includes(lower) &&
    scrollerOf(upper) === scrollerOf(lower) &&
    Object.entries(AXES).every(
      ([axis, size]) =>
        middle[axis] > upper[axis] && middle[axis] < upper[axis] + upper[size]
    )
  )
}

export function faultsIn(views) {
  const controls = views.filter(
    (view) => isControl(view) && ![view, ...view.holders].some(isHidden)
  )
  if (controls.length === 0) return ['there are no controls']
  const faults = controls.flatMap((control, index) => {
    const cover = controls.slice(index + 1).find((later) => coversMiddle(later, control))
    const fault =
      (Math.min(control.width, control.height) < 1 && 'has no size') ||
      (!canBeSeen(control, 'x') && 'is cut off at the side') ||
      (!canBeSeen(control, 'y') && 'is cut off above or below') ||
      (cover && `is under "${nameOf(cover)}"`)
    return fault ? `"${nameOf(control)}" ${fault}` : []
  })
  return [...new Set(faults)]
}

/** Shows the present screen on a phone, and tells its views their sizes until they settle. */
export async function layoutFaultsOn(phone) {
  const { width, height, fontScale } = phone
  const window = { width, height, fontScale, scale: 3 }
  await after(() => Dimensions.set({ window, screen: window }))
  for (let pass = 0; pass < 2; pass++)
    await after(() => {
      for (const { props, layout } of layOut(screen.toJSON(), phone))
        if (props.index === undefined)
          props.onLayout?.({ nativeEvent: { layout }, persist() {} })
    })
  return faultsIn(layOut(screen.toJSON(), phone))
}
