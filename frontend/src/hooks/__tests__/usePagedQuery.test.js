import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';

import { PagedList, Text } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { navigationRef } from '../../navigation/navigationRef';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { usePagedQuery } from '../usePagedQuery';

const QUERY_KEY = ['rows'];
const fetchPage = jest.fn();
let queryClient;

function respondWithLabel(label) {
  fetchPage.mockImplementation(async (cursor) => {
    const pageIndex = cursor ?? 0;
    const items = Array.from({ length: 100 }, (_, index) => ({ id: `${pageIndex}-${index}`, label }));
    return { items, nextCursor: pageIndex + 1 };
  });
}

function List() {
  const query = usePagedQuery({ queryKey: QUERY_KEY, fetchPage });
  return <PagedList query={query} renderItem={({ item }) => <Text>{item.label}</Text>} />;
}

const getPages = () => queryClient.getQueryData(QUERY_KEY).pages;
const waitUntilIdle = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));
const getListProps = () => screen.UNSAFE_getByType(FlashList).props;
const reachEnd = () => getListProps().onEndReached();
const invalidateList = () => queryClient.invalidateQueries({ queryKey: QUERY_KEY });

async function renderList(pageCount) {
  respondWithLabel('old');
  ({ queryClient } = renderWithProviders(List));
  for (let loadedCount = 1; loadedCount <= pageCount; loadedCount++) {
    if (loadedCount > 1) await act(reachEnd);
    await waitFor(() => expect(getListProps().data).toHaveLength(loadedCount * 100));
  }
  fetchPage.mockClear();
}

it('requests no further page for a refetch that a newer one replaced', async () => {
  await renderList(3);

  await act(() => Promise.all([invalidateList(), invalidateList()]));

  expect(fetchPage.mock.calls.flat()).toEqual([null, null, 1, 2]);
});

it('finishes a running refetch before it loads the next page', async () => {
  await renderList(1);
  respondWithLabel('new');
  let respond;
  fetchPage.mockImplementationOnce(() => new Promise((resolve) => (respond = resolve)));
  act(() => void invalidateList());
  await act(() => new Promise((resolve) => setTimeout(resolve)));

  await act(async () => {
    reachEnd();
    respond({ items: [{ id: '0-0', label: 'new' }], nextCursor: 1 });
  });

  await waitFor(() =>
    expect(
      getPages()
        .slice(0, 2)
        .map(({ items }) => items[0].label),
    ).toEqual(['new', 'new']),
  );
});

it('refetches a short list while another screen covers it', async () => {
  await renderList(2);
  act(() => navigationRef.navigate(ROUTES.InvoiceDetail));

  await act(invalidateList);

  expect(fetchPage).toHaveBeenCalledTimes(2);
});

it('refetches a covered long list only when it is shown again', async () => {
  await renderList(6);
  act(() => navigationRef.navigate(ROUTES.InvoiceDetail));
  await act(invalidateList);
  expect(fetchPage).not.toHaveBeenCalled();

  act(() => navigationRef.goBack());
  await waitUntilIdle();

  expect(fetchPage).toHaveBeenCalledTimes(6);
});

it('keeps five pages of a closed list, as out of date', async () => {
  await renderList(6);

  screen.unmount();

  expect(getPages()).toHaveLength(5);
  expect(queryClient.getQueryState(QUERY_KEY).isInvalidated).toBe(true);
});
