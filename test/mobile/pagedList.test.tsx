import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, RefreshControl, Text } from 'react-native';
import { Provider } from 'react-redux';

import { PagedList } from '@/features/remote';

import { createMemberStore } from '../support/memberStore';
import { renderPart } from '../support/renderPart';

const store = createMemberStore();

function List({ query }) {
  const [items, setItems] = useState([{ id: 'post-1' }, { id: 'post-2' }]);
  return (
    <Provider store={store}>
      <PagedList
        query={query}
        items={items}
        header={<Button title="Remove last item" onPress={() => setItems(items.slice(0, -1))} />}
        renderItem={({ item }) => <Text>{item.id}</Text>}
        empty={null}
      />
    </Provider>
  );
}

const renderList = (query) => renderPart(<List query={query} />);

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

test('a layout event from a removed row is ignored', () => {
  renderList({ refetch: jest.fn() });
  let cell = screen.getByText('post-2');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  fireEvent.press(screen.getByText(/remove last item/i));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 120 } } })).not.toThrow();
});
