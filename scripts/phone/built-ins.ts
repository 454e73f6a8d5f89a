import { type Node, type NodePath, parseSync, traverse, types } from '@babel/core'
import { GLOBALS, MISSING_MEMBERS, MISSING_METHODS } from './hermes'

export type Use = { name: string; line: number; column: number }

const GLOBAL_OBJECT = /^(global|globalThis|self|window)\./

/** Whether this only asks if the thing exists, or supplies it. */
function isProbe({ parent, key }: NodePath): boolean {
  return (
    types.isUnaryExpression(parent, { operator: 'typeof' }) ||
    types.isUnaryExpression(parent, { operator: '!' }) ||
    (types.isBinaryExpression(parent) &&
      /^[!=]=/.test(parent.operator) &&
      types.isNullLiteral(parent.right)) ||
    key === 'test' ||
    (key === 'left' &&
      (types.isLogicalExpression(parent) || types.isAssignmentExpression(parent)))
  )
}

/** The built-ins that a module uses and a phone lacks, less those that it first looks for. */
export function missingBuiltIns(code: string): Use[] {
  const uses = new Map<string, Use>()
  const probed = new Set<string>()
  function note(name: string, path: NodePath): void {
    const { line = 1, column = 0 } = path.node.loc?.start ?? {}
    if (isProbe(path)) probed.add(name)
    else if (!uses.has(name)) uses.set(name, { name, line, column })
  }
  const options = { configFile: false, babelrc: false, sourceType: 'script' } as const
  traverse(parseSync(code, options) as Node, {
    Identifier(path) {
      const { name } = path.node
      if (!GLOBALS.has(name) && path.isReferenced() && !path.scope.getBinding(name))
        note(name, path)
    },
    MemberExpression(path) {
      const { object, property, computed } = path.node
      if (computed || !types.isIdentifier(property)) return
      const member = types.isIdentifier(object) ? `${object.name}.${property.name}` : ''
      if (GLOBAL_OBJECT.test(member) && isProbe(path)) probed.add(property.name)
      else if (MISSING_MEMBERS.has(member)) note(member, path)
      else if (MISSING_METHODS.has(property.name)) note(`.${property.name}`, path)
    },
  })
  return [...uses.values()].filter(({ name }) => !probed.has(name))
}
