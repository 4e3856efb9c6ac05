import type { codeAnswerSchema, SignedIn } from '@sunpatch/rules/accounts/signIn';
import type { InferType } from 'yup';

import { createClient } from '@/services/api/client';
import { useDevice } from '@/services/device/DeviceServices';
import { useSessionControls } from '@/services/session/hooks';

export type CodeAnswer = InferType<typeof codeAnswerSchema>;

type CodeCalls = {
  sendCode: (email: string) => Promise<unknown>;
  signIn: (answer: CodeAnswer) => Promise<void>;
};

export function useCodeCalls(): CodeCalls {
  const { apiUrl } = useDevice();
  const session = useSessionControls();
  return {
    sendCode: (email) => createClient(apiUrl).post('/auth/code', { email }),
    async signIn(answer) {
      const { data } = await createClient(apiUrl).post<SignedIn>('/auth/verify', answer);
      await session.begin(data);
    },
  };
}
