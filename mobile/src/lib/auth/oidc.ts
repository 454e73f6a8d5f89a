import type { SessionBody } from '@moments/core'
import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto'
import { Platform } from 'react-native'
import { AppError, callApi } from '@/lib/server/http'
import { storage } from '@/lib/storage/storage'
import { issuerAnswer, visitIssuer } from './visitIssuer'

/** What it takes to create an account, besides a credential. */
export type Newcomer = { birthDate: string; inviteCode?: string }

type Flow = { issuerId: string; state: string; codeVerifier: string; newcomer?: Newcomer }

/** Starts the code flow with PKCE. For a newcomer, it may create an account. */
export async function beginOidc(issuerId: string, newcomer?: Newcomer): Promise<void> {
  const state = `${Platform.OS === 'web' ? 'web' : 'app'}.${randomUUID()}`
  const codeVerifier = randomUUID() + randomUUID()
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  })
  const codeChallenge = digest
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '')
  const { url } = await callApi('POST /auth/oidc/start', {
    body: { issuerId, state, codeChallenge },
  })
  // Stored, since the page or the app may be gone by the time the issuer answers.
  const flow: Flow = { issuerId, state, codeVerifier, newcomer }
  storage.set('oidc', JSON.stringify(flow))
  await visitIssuer(url)
}

/** The sign-in that the issuer's answer completes. Each flow can be finished once. */
export function finishOidc(): SessionBody {
  const stored = storage.getString('oidc')
  if (!stored) throw new AppError('That sign-in did not finish. Try again.')
  storage.remove('oidc')
  const { newcomer, ...flow }: Flow = JSON.parse(stored)
  return {
    provider: 'oidc',
    credential: { ...flow, callbackQuery: issuerAnswer() },
    create: Boolean(newcomer),
    ...newcomer,
  }
}
