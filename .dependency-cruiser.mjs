/** Each layer may import only from those after it. */
const SERVER = ['[^/]+$', 'features/', 'records/', 'media/', 'base/']
const APP = ['app/', 'components/', 'hooks/', 'state/', 'lib/']

/** @param {string} root @param {string[]} layers @returns {object[]} */
const oneWay = (root, layers) =>
  layers.slice(1).map((layer, above) => ({
    name: 'imports-point-down',
    from: { path: `^${root}/${layer}` },
    to: { path: layers.slice(0, above + 1).map((higher) => `^${root}/${higher}`) },
  }))

const rules = [
  ...oneWay('server/src', SERVER),
  ...oneWay('mobile/src', APP),
  { name: 'no-file-circle', from: {}, to: { circular: true } },
  { name: 'no-folder-circle', scope: 'folder', from: {}, to: { circular: true } },
  {
    name: 'features-stand-apart',
    from: { path: '^server/src/features/([^/]+)/' },
    to: { path: '^server/src/features/', pathNot: '^server/src/features/$1/' },
  },
  {
    name: 'media-knows-no-database-or-http',
    from: { path: '^server/src/media/' },
    to: { path: '^server/src/base/(db|errors|router|hub)\\.ts$', reachable: true },
  },
  { name: 'core-is-pure', from: { path: '^core/' }, to: { pathNot: '^core/' } },
  { name: 'sides-meet-in-core', from: { path: '^mobile/' }, to: { path: '^server/' } },
]

export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    includeOnly: '^(core|server|mobile)/src/',
    exclude: '\\.test\\.tsx?$',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
}
