import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { CircleWatch } from '@/features/circle';
import { SavedPostMaintenance } from '@/features/community';
import { LiveConnection } from '@/features/messages';
import { DeletionWatch } from '@/features/ownData';
import { PhotoMaintenance } from '@/features/photos';
import { ReminderScheduler } from '@/features/reminders';
import { StorageWatch } from '@/features/syncStatus';
import { MemberStack } from '@/navigation/MemberStack';
import { MemberToolsContext } from '@/services/session/hooks';
import { SyncContext } from '@/sync';

import type { OpenMember } from './openMember';
import { Surfaces } from './Surfaces';
import { useSyncTriggers } from './useSyncTriggers';

export function MemberApp({ member }: { member: OpenMember }): ReactNode {
  useSyncTriggers(member);
  return (
    <Provider store={member.store}>
      <MemberToolsContext value={member.tools}>
        <SyncContext value={member.sync}>
          <Surfaces>
            <MemberStack />
            <LiveConnection />
            <ReminderScheduler />
            <PhotoMaintenance />
            <SavedPostMaintenance />
            <CircleWatch />
            <StorageWatch />
            <DeletionWatch />
          </Surfaces>
        </SyncContext>
      </MemberToolsContext>
    </Provider>
  );
}
