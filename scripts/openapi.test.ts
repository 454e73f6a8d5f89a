import { expect, test } from 'vitest'
import { openApi } from './openapi'

test('docs/openapi.json matches the schemas (npm run openapi rewrites it)', async () => {
  await expect(`${JSON.stringify(openApi(), null, 1)}\n`).toMatchFileSnapshot(
    '../docs/openapi.json'
  )
})
