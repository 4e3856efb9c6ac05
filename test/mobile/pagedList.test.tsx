import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { Provider } from 'react-redux';

import { PagedList } from '@/features/remote';

import { createMemberStore } from '../support/memberStore';
import { renderPart } from '../support/renderPart';

function renderList(query) {
  renderPart(
    <Provider store={createMemberStore()}>
      <PagedList query={query} items={[{ id: 'post-1' }]} renderItem={() => null} empty={null} />
    </Provider>,
  );
}

const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);

test('pull-to-refresh shows the indicator until the refetch settles', async () => {
  let resolveRefetch;
  renderList({ refetch: () => new Promise((resolve) => (resolveRefetch = resolve)) });

  fireEvent(getRefreshControl(), 'refresh');
  expect(getRefreshControl().props.refreshing).toBe(true);

  await act(async () => resolveRefetch());
  expect(getRefreshControl().props.refreshing).toBe(false);
});

test('a background refetch does not show the refresh indicator', () => {
  renderList({ isFetching: true, refetch: jest.fn() });

  expect(getRefreshControl().props.refreshing).toBe(false);
});

test('Show more fetches the next page', () => {
  const fetchNextPage = jest.fn();
  renderList({ hasNextPage: true, fetchNextPage, refetch: jest.fn() });
  fetchNextPage.mockClear();

  fireEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
