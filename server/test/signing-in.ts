import { SAMPLE_PASSWORD } from '../dev/client'

export const signIn = (login, more = {}, password = SAMPLE_PASSWORD) => [
  'POST /auth/session',
  { provider: 'password', credential: { login, password }, ...more },
]

export const signUp = (login, more = {}, password = SAMPLE_PASSWORD) =>
  signIn(login, { create: true, birthDate: '1990-01-01', ...more }, password)
