import { QueryClient } from '@tanstack/react-query';
import { systemClock } from './clock';
import { createQueryInvalidator } from './createQueryInvalidator';
import { NOTIFICATIONS_QUERY_KEY } from './notificationMutationKinds';

it("drops a removed project's cached notifications without waiting for a refetch", () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const pages = [{ data: [{ projectId: 'web' }, { projectId: 'app' }] }];
  queryClient.setQueryData(NOTIFICATIONS_QUERY_KEY, { pages });
  const invalidator = createQueryInvalidator({ queryClient, clock: systemClock });

  invalidator.removeProject('web');
  invalidator.stop();

  expect(queryClient.getQueryData(NOTIFICATIONS_QUERY_KEY).pages).toEqual([
    { data: [{ projectId: 'app' }] },
  ]);
});
