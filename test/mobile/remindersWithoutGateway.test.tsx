import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Provider } from 'react-redux';

import { DueReminders, ReminderScheduler, ReminderSettings } from '@/features/reminders';
import { openMember } from '@/providers/openMember';
import { DeviceContext } from '@/services/device/DeviceServices';
import { MemberToolsContext } from '@/services/session/hooks';
import { SyncContext } from '@/sync';

import { renderPart } from '../support/renderPart';

// The photo viewer loads the native worklets runtime on import, and no test here renders a photo.
jest.mock('@/features/photos', () => ({}));

const MINUTE_MS = 60_000;

// Like the release entry point, this device has no `push` service.
const device = { apiUrl: 'https://sunpatch.example', storage: AsyncStorage, newId: randomUUID };

let member;

beforeEach(async () => {
  // A null token pauses sync, so no request is sent.
  member = await openMember(device, { token: null, profile: { id: randomUUID(), rev: 1 } });
});
afterEach(() => member.close());

function saveTaskDueIn(offsetMs) {
  const dueAt = new Date(Date.now() + offsetMs).toISOString();
  const task = { id: randomUUID(), title: 'Evening tablet', dueAt, remind: true, done: false };
  return member.sync.save('task', task);
}

function renderSignedIn(element) {
  renderPart(
    <DeviceContext value={device}>
      <Provider store={member.store}>
        <MemberToolsContext value={member.tools}>
          <SyncContext value={member.sync}>
            <NavigationContainer>{element}</NavigationContainer>
          </SyncContext>
        </MemberToolsContext>
      </Provider>
    </DeviceContext>,
  );
}

test('ReminderSettings shows the in-app-only notice', () => {
  renderSignedIn(<ReminderSettings />);
  expect(screen.getByText(/^Reminders show only inside Sunpatch/)).toBeOnTheScreen();
});

test('DueReminders lists a reminder that is past due', async () => {
  await saveTaskDueIn(-5 * MINUTE_MS);
  renderSignedIn(<DueReminders />);
  expect(screen.getByText('Evening tablet')).toBeOnTheScreen();
});

test('ReminderScheduler shows a toast when a reminder becomes due', async () => {
  await saveTaskDueIn(MINUTE_MS);
  renderSignedIn(<ReminderScheduler />);
  expect(screen.queryByText('Evening tablet')).toBeNull();

  // Advancing synchronously defers the render to the end, so the toast cannot time out first.
  act(() => jest.advanceTimersByTime(2.5 * MINUTE_MS));
  expect(screen.getByText('Evening tablet')).toBeOnTheScreen();
});
