import type { User } from '@moments/core'
import { uploadAvatar } from '@/lib/posting/upload'
import { api, mutation, query, toQueryResult } from '@/state/base/api'

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    serverInfo: query(build, 'GET /server'),
    linkPreview: query(build, 'GET /links'),
    me: query(build, 'GET /me'),
    todaysTheme: query(build, 'GET /theme/today'),
    noticePrefs: query(build, 'GET /me/notifications'),
    saveNoticePrefs: mutation(build, 'PATCH /me/notifications'),
    saveProfile: mutation(build, 'PATCH /me'),
    changePassword: mutation(build, 'PUT /me/password'),
    makeRecoveryCode: mutation(build, 'POST /me/recovery-code', ['GET /me']),
    signOutOthers: mutation(build, 'DELETE /me/other-sessions'),
    replaceInvite: mutation(build, 'POST /me/invite'),
    removeAvatar: mutation(build, 'DELETE /me/avatar'),
    uploadAvatar: build.mutation<User, string>({
      queryFn: (uri) => toQueryResult(uploadAvatar(uri)),
    }),
  }),
})
