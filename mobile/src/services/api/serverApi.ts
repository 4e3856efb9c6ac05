import { createApi } from '@reduxjs/toolkit/query/react';
import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { RefusalBody } from '@sunpatch/rules/refusals';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { refusalOf } from '@/utils/refusalOf';

const callServer: BaseQueryFn<AxiosRequestConfig, unknown, RefusalBody> = async (
  request,
  { extra, signal },
) => {
  const { client } = extra as { client: AxiosInstance };
  try {
    return { data: (await client.request({ ...request, signal })).data ?? null };
  } catch (error) {
    return { error: refusalOf(error).toJSON() };
  }
};

/** What lives on the server alone. Features add endpoints with `enhanceEndpoints` and `injectEndpoints`. */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: callServer,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
