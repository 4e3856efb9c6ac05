// The `pure` entry has no automatic cleanup, so the tests of one `describe` share one app launch.
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native/pure';
import { ScreenStackItem } from 'react-native-screens';
import { Provider } from 'react-redux';

import { WelcomeScreen } from '@/features/signIn';
import { TodayScreen } from '@/features/today';
import { serverApi } from '@/services/api/serverApi';
import { writeSession } from '@/services/session/storedSession';

import { daysAgo } from '../support/callers';
import { openDevice } from '../support/device';
import {
  createMemoryDevice,
  launchApp,
  startSampleServer,
  waitUntilLoaded,
} from '../support/nativeApp';
import { findNativeViolations } from '../support/nativeViolations';

// Jest's environment has no XMLHttpRequest, so requests use axios's Node.js build.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const SEED_TIMEOUT_MS = 180_000;

const getPetParams = ({ petId }) => ({ petId });
const getRememberedPetParams = ({ rememberedPetId }) => ({ petId: rememberedPetId });
const getNoParams = () => undefined;

/** For each route of the member's stack, a function from the sample ids to its params. */
const STACK_ROUTES = {
  Article: ({ articleId }) => ({ id: articleId }),
  Assessment: ({ petId }) => ({ petId, day: daysAgo(1) }),
  BlockedMembers: getNoParams,
  Calendar: () => ({ day: daysAgo(1) }),
  CareCircle: getPetParams,
  CareHistory: getRememberedPetParams,
  ChecklistItem: ({ petId, checklistItemId }) => ({ petId, itemId: checklistItemId }),
  Compose: () => ({}),
  Conversation: ({ conversationId }) => ({ conversationId }),
  Credits: getNoParams,
  DeleteAccount: getNoParams,
  Discover: getNoParams,
  DoseHistory: getPetParams,
  DownloadData: getNoParams,
  EditPost: ({ ownPostId }) => ({ postId: ownPostId }),
  EditProfile: getNoParams,
  Guidelines: getNoParams,
  HandOver: getPetParams,
  Help: getNoParams,
  HomeZone: getPetParams,
  JoinCircle: getNoParams,
  Keepsake: getRememberedPetParams,
  MeasureEditor: ({ petId }) => ({ petId, kind: 'breathing' }),
  Measures: getPetParams,
  MedicineEditor: getPetParams,
  Medicines: getPetParams,
  MemberProfile: ({ otherMemberId }) => ({ memberId: otherMemberId }),
  MemoryEditor: getPetParams,
  MilestoneEditor: getPetParams,
  ModerationQueue: getNoParams,
  NoteSearch: getPetParams,
  OurPlan: getPetParams,
  PetDetail: getPetParams,
  PetEditor: getPetParams,
  Post: ({ photoPostId }) => ({ postId: photoPostId }),
  PostSearch: getNoParams,
  Privacy: getNoParams,
  Settings: getNoParams,
  SignEditor: getPetParams,
  SignInAgain: getNoParams,
  Situation: getNoParams,
  Tabs: getNoParams,
  TaskEditor: getNoParams,
  Trends: getPetParams,
  UnsentEntries: getNoParams,
  VetNumbers: getPetParams,
  VetReport: getPetParams,
  WhatMatters: getPetParams,
};
const TAB_ROUTES = ['Today', 'Pets', 'Community', 'Messages', 'Plan'];
const SIGNED_OUT_ROUTES = ['Welcome', 'Help', 'Privacy'];

const consoleError = jest.spyOn(console, 'error');
let server;

beforeAll(async () => {
  // Sync and the socket update state at any time, so updates outside `act` are expected.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startSampleServer();
}, SEED_TIMEOUT_MS);
afterAll(() => server.stop());
afterEach(() => consoleError.mockClear());

const getNavigation = (screenComponent) =>
  screen.UNSAFE_getByType(screenComponent).props.navigation;

async function openRoute(navigation, name, params) {
  await act(async () => navigation.navigate(name, params));
  await waitUntilLoaded();
}

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name })[0]));
  await waitUntilLoaded();
}

/** React reports a render error that `FaultBoundary` catches through `console.error`. */
const listRenderErrors = () => [
  ...consoleError.mock.calls,
  ...findNativeViolations(screen.toJSON()),
];

describe('signed out', () => {
  let navigation;

  beforeAll(async () => {
    await launchApp(createMemoryDevice(server.apiUrl));
    navigation = getNavigation(WelcomeScreen);
  });
  afterAll(cleanup);

  test('launches', () => {
    expect(listRenderErrors()).toEqual([]);
  });

  test('SIGNED_OUT_ROUTES lists every registered route', () => {
    expect(SIGNED_OUT_ROUTES).toEqual(navigation.getState().routeNames);
  });

  test.each(SIGNED_OUT_ROUTES)('renders the %s route', async (name) => {
    await openRoute(navigation, name);
    expect(listRenderErrors()).toEqual([]);
  });
});

describe('signed in', () => {
  let navigation;

  beforeAll(async () => {
    const device = createMemoryDevice(server.apiUrl);
    await writeSession(device, server.session);
    const syncClient = await openDevice(server.apiUrl, server.session, device.storage);
    await syncClient.exchange();
    syncClient.close();
    await launchApp(device);
    navigation = getNavigation(TodayScreen);
  });
  afterEach(() => act(async () => navigation.popTo('Tabs')));
  afterAll(() => {
    const { store } = screen.UNSAFE_getByType(Provider).props;
    cleanup();
    // Cancels RTK Query's cache expiry timers, which would keep Jest running.
    store.dispatch(serverApi.util.resetApiState());
  });

  test('launches from stored records', () => {
    expect(listRenderErrors()).toEqual([]);
  });

  test('STACK_ROUTES lists every registered route', () => {
    const { routeNames } = navigation.getParent().getState();
    expect(Object.keys(STACK_ROUTES).sort()).toEqual([...routeNames].sort());
  });

  test('TAB_ROUTES lists every registered tab', () => {
    expect(TAB_ROUTES).toEqual(navigation.getState().routeNames);
  });

  test.each(Object.keys(STACK_ROUTES))('renders the %s route', async (name) => {
    await openRoute(navigation, name, STACK_ROUTES[name](server.ids));
    expect(listRenderErrors()).toEqual([]);
  });

  test.each(TAB_ROUTES)('renders the %s tab', async (name) => {
    await openRoute(navigation, name);
    expect(listRenderErrors()).toEqual([]);
  });

  test.each(['tasks', 'resources'])('renders the %s section of Plan', async (section) => {
    await openRoute(navigation, 'Plan', { section });
    expect(listRenderErrors()).toEqual([]);
  });

  test.each(['dates', 'tribute'])('renders the %s tab of PetDetail', async (tab) => {
    await openRoute(navigation, 'PetDetail', { ...getRememberedPetParams(server.ids), tab });
    expect(listRenderErrors()).toEqual([]);
  });

  test('limits the back gesture to the screen edge on the route with sliders', async () => {
    await openRoute(navigation, 'Assessment', STACK_ROUTES.Assessment(server.ids));
    const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
    expect(topScreen.props.fullScreenSwipeEnabled).toBe(false);
  });

  test('renders the photo viewer', async () => {
    await openRoute(navigation, 'Post', STACK_ROUTES.Post(server.ids));
    await pressButton(/photo/i);
    expect(listRenderErrors()).toEqual([]);
  });

  test('renders the date picker', async () => {
    await openRoute(navigation, 'MilestoneEditor', getPetParams(server.ids));
    await pressButton(/^Date, /);
    expect(listRenderErrors()).toEqual([]);
  });
});
