import { api } from '@/infrastructure/api/api';
import type { AvatarRequest, CurrentUser } from '@/infrastructure/api/generated/schema';

const avatarApi = api.injectEndpoints({
  endpoints: (build) => ({
    setAvatar: build.mutation<CurrentUser, AvatarRequest>({
      query: (body) => ({ url: '/me/avatar', method: 'PUT', body }),
      invalidatesTags: (user) => (user ? ['CurrentUser'] : []),
    }),
  }),
});

export const { useSetAvatarMutation } = avatarApi;
