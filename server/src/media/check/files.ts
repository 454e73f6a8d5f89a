import { packagePath } from '../../base/paths'

/** The check's worker, engine or a model, as the build has written it. */
export const checkFile = (name: string): string =>
  packagePath(`dist/server/check/${name}`)
