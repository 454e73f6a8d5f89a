// Lays out the rendered app with React Native's own layout engine. Text is measured by Inter's
// mean letter width, so a line may break a word away from where a phone breaks it.
import { StyleSheet } from 'react-native'
import { loadYoga } from 'yoga-layout/load'

const LETTER_WIDTH = 0.56
/** The width that the FlashList stand-in lays its cells out in. */
const LIST_WIDTH = 400
const NATIVE_SIZES = {
  RCTSwitch: { width: 51, height: 31 },
  AndroidSwitch: { width: 51, height: 31 },
  ActivityIndicator: { width: 20, height: 20 },
}
const LENGTHS =
  'Width Height MinWidth MinHeight MaxWidth MaxHeight Flex FlexGrow FlexShrink FlexBasis AspectRatio'
const EDGES = [
  '',
  'Horizontal',
  'Vertical',
  'Top',
  'Right',
  'Bottom',
  'Left',
  'Start',
  'End',
]
const KEYWORDS = {
  flexDirection: ['setFlexDirection', 'FLEX_DIRECTION'],
  flexWrap: ['setFlexWrap', 'WRAP'],
  justifyContent: ['setJustifyContent', 'JUSTIFY'],
  alignItems: ['setAlignItems', 'ALIGN'],
  alignSelf: ['setAlignSelf', 'ALIGN'],
  position: ['setPositionType', 'POSITION_TYPE'],
  overflow: ['setOverflow', 'OVERFLOW'],
  display: ['setDisplay', 'DISPLAY'],
}

let Yoga = null
let config = null
beforeAll(async () => {
  Yoga = await loadYoga()
  config = Yoga.Config.create()
  config.setErrata(Yoga.ERRATA_ALL)
})

const lowered = (name) => name[0].toLowerCase() + name.slice(1)

function applyStyle(node, style) {
  const given = (name, set) => style[name] != null && set(style[name])
  for (const name of LENGTHS.split(' '))
    given(lowered(name), (v) => node[`set${name}`](v))
  for (const [name, [setter, prefix]] of Object.entries(KEYWORDS))
    given(name, (word) => {
      const constant = word
        .replace('nowrap', 'no-wrap')
        .replaceAll('-', '_')
        .toUpperCase()
      node[setter](Yoga[`${prefix}_${constant}`])
    })
  for (const name of EDGES) {
    const edge = Yoga[`EDGE_${name.toUpperCase() || 'ALL'}`]
    given(`margin${name}`, (value) => node.setMargin(edge, value))
    given(`padding${name}`, (value) => node.setPadding(edge, value))
    given(`border${name}Width`, (value) => node.setBorder(edge, value))
    given(name ? lowered(name) : 'inset', (value) => node.setPosition(edge, value))
  }
  given('gap', (value) => node.setGap(Yoga.GUTTER_ALL, value))
  given('rowGap', (value) => node.setGap(Yoga.GUTTER_ROW, value))
  given('columnGap', (value) => node.setGap(Yoga.GUTTER_COLUMN, value))
}

export const textOf = (element) =>
  typeof element === 'string' ? element : (element.children ?? []).map(textOf).join('')

function textMeasurer({ type, props, children }, style, phone) {
  const limit = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier
  const scale = Math.min(phone.fontScale, limit || phone.fontScale)
  const size = (style.fontSize ?? 14) * scale
  const lineHeight = style.lineHeight ? style.lineHeight * scale : size * 1.2
  const isInput = type === 'TextInput'
  const text = isInput ? props.value || props.placeholder || ' ' : textOf({ children })
  const most = props.numberOfLines || (isInput && !props.multiline ? 1 : Infinity)
  // Icons and emoji are square.
  const widthOf = (word) =>
    [...word].reduce(
      (sum, letter) => sum + (letter > '\u2100' ? 1 : LETTER_WIDTH) * size,
      0
    )
  return (offered, mode) => {
    const room = mode === Yoga.MEASURE_MODE_UNDEFINED ? Infinity : Math.max(offered, 1)
    let [lines, used] = [1, 0]
    for (const word of text.split(/(?= )/)) {
      const breaks = used > 0 && used + widthOf(word) > room + 1
      used = breaks ? widthOf(word.trim()) : used + widthOf(word)
      lines += Number(breaks)
      for (; used > room + 1; used -= Math.max(room, size)) lines++
    }
    return {
      width: Math.min(widthOf(text), room),
      height: Math.min(lines, most) * lineHeight,
    }
  }
}

const isCell = (element) => element.props?.index !== undefined && element.props.onLayout

/** The style that a component has on a phone, where its stand-in leaves some out. */
function nativeStyle(element, parent, phone) {
  const { type, props, children } = element
  const style = { ...NATIVE_SIZES[type], ...StyleSheet.flatten(props.style) }
  const flow = (scroller) => ({
    flexDirection: scroller.props.horizontal ? 'row' : 'column',
  })
  if (type === 'RCTScrollView')
    return { flexGrow: 1, flexShrink: 1, overflow: 'scroll', ...flow(element), ...style }
  if (parent?.type === 'RCTScrollView' && type === 'View')
    return { ...flow(parent), ...StyleSheet.flatten(parent.props.contentContainerStyle) }
  if (type === 'RNCSafeAreaView')
    return { ...style, paddingTop: phone.top, paddingBottom: phone.bottom }
  // FlashList places its cells from measurements, which comes to the same as a wrapping row.
  if (children?.some(isCell)) return { flexDirection: 'row', flexWrap: 'wrap' }
  if (isCell(element))
    return {
      width: style.width && `${Math.floor((style.width / LIST_WIDTH) * 1000) / 10}%`,
    }
  return style
}

function build(element, parent, phone) {
  const style = nativeStyle(element, parent, phone)
  const node = Yoga.Node.create(config)
  applyStyle(node, style)
  const isText = ['Text', 'TextInput'].includes(element.type)
  if (isText) node.setMeasureFunc(textMeasurer(element, style, phone))
  const children = (isText ? [] : (element.children ?? []))
    .filter(
      (child) => typeof child !== 'string' && !child.type.endsWith('RefreshControl')
    )
    .map((child) => build(child, element, phone))
  for (const [index, child] of children.entries()) node.insertChild(child.node, index)
  return { element, style, node, children }
}

/** Every view in drawing order, with its place on the screen and the views that hold it. */
export function layOut(tree, phone) {
  const screen = { type: 'View', props: {}, children: [tree].flat() }
  const root = build(screen, null, phone)
  root.node.calculateLayout(phone.width, phone.height)
  const views = []
  const visit = ({ element, style, node, children }, holders) => {
    const { left, top, width, height } = node.getComputedLayout()
    const { x = 0, y = 0 } = holders[0] ?? {}
    const layout = { x: left, y: top, width, height }
    const view = {
      ...element,
      style,
      holders,
      layout,
      x: x + left,
      y: y + top,
      width,
      height,
    }
    views.push(view)
    for (const child of children) visit(child, [view, ...holders])
  }
  visit(root, [])
  root.node.freeRecursive()
  return views
}
