import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { buildItem, buildRelease, buildSprint } from '../../../test/builders';
import { setUpSync } from '../../../test/syncHarness';
import { createApiClient } from '../../api/createApiClient';
import { getRecordedDays } from '../../domain/burndown';
import { POINT_VALUES } from '../../domain/points';
import { getAllowedStatuses } from '../../domain/status';
import { useRelease, useSprint } from '../../hooks/useProjectData';
import { SyncContext } from '../../hooks/useSyncClient';
import { UserServicesContext } from '../../hooks/useUserServices';
import { useReleaseSummary } from '../Release/useReleaseItems';
import { useSprintProgress } from '../Sprint/useSprintProgress';
import { useReleaseAnalytics } from './useReleaseAnalytics';
import { useSprintAnalytics } from './useSprintAnalytics';

const sprint = buildSprint({ state: 'active', committedPoints: 8, startDate: '2027-03-01' });
const release = buildRelease({ dueDate: '2027-04-30' });
const plan = { sprintId: sprint.id, releaseId: release.id };

const stepArbitrary = fc.record({
  kind: fc.constantFrom('create', 'estimate', 'move', 'plan', 'delete', 'toggleNetwork', 'wait'),
  type: fc.constantFrom('story', 'issue'),
  index: fc.nat(),
  points: fc.constantFrom(null, ...POINT_VALUES),
  fields: fc.record({
    sprintId: fc.constantFrom(sprint.id, null),
    releaseId: fc.constantFrom(release.id, null),
  }),
});

async function applyStep({ phone, clock, network }, { kind, type, index, points, fields }) {
  const items = phone.listItems();
  const item = items[index % items.length];
  if (kind === 'toggleNetwork') await network.toggle();
  else if (kind === 'wait') await clock.advance(1000);
  else if (kind === 'create' || !item) phone.createItem({ type, title: 'New', ...fields });
  else if (kind === 'plan') phone.updateItem(item.id, fields);
  else if (kind === 'delete') phone.deleteItem(item.id);
  else if (kind === 'estimate' && item.type === 'story') phone.updateItem(item.id, { points });
  else {
    const statuses = getAllowedStatuses(item.type);
    phone.updateItem(item.id, { status: statuses[(points ?? 0) % statuses.length] });
  }
}

async function renderFigures() {
  const items = [5, 3].map((points) => buildItem({ points, ...plan }));
  const { phone, clock, fakeApi } = await setUpSync({
    items,
    sprints: [sprint],
    releases: [release],
  });
  const api = createApiClient({
    baseUrl: fakeApi.baseUrl,
    adapter: fakeApi.httpAdapter,
    getToken: () => phone.token,
  });
  const wrapper = ({ children }) => (
    <UserServicesContext value={{ api }}>
      <SyncContext value={phone.sync}>
        <QueryClientProvider client={phone.queryClient}>{children}</QueryClientProvider>
      </SyncContext>
    </UserServicesContext>
  );
  const view = await renderHook(
    () => ({
      sprintHeader: useSprintProgress(useSprint(sprint.id)),
      sprintScreen: useSprintAnalytics(useSprint(sprint.id)),
      releaseHeader: useReleaseSummary(release.id),
      releaseScreen: useReleaseAnalytics(useRelease(release.id)),
    }),
    { wrapper }
  );
  await waitFor(() => expect(view.result.current.sprintScreen.report).toBeDefined());
  const network = {
    isOnline: true,
    toggle: () => phone.setOnline((network.isOnline = !network.isOnline)),
  };
  return { ...view, phone, clock, network, api };
}

function expectAgreement({ donePoints, totalPoints }, { burndown, pointsByStatus }) {
  const remainingPoints = totalPoints - donePoints;
  expect(getRecordedDays(burndown).at(-1)).toMatchObject({ remainingPoints, totalPoints });
  expect(pointsByStatus.done).toBe(donePoints);
  expect(pointsByStatus.todo + pointsByStatus.inProgress).toBe(remainingPoints);
}

function expectHeadersToMatch({ sprintHeader, sprintScreen, releaseHeader, releaseScreen }) {
  expectAgreement(sprintHeader, sprintScreen);
  expectAgreement(releaseHeader, releaseScreen);

  const { committed, added, removed, reestimated, done, carriedOver } = sprintScreen.report;
  expect([
    committed.points + added.points - removed.points + reestimated.points,
    done.points + carriedOver.points,
    done.points,
  ]).toEqual([sprintHeader.totalPoints, sprintHeader.totalPoints, sprintHeader.donePoints]);
  const { openedCount, fixedCount } = releaseScreen.issueCounts.findLast(
    (day) => day.openedCount !== null
  );
  expect(openedCount - fixedCount).toBe(releaseHeader.openIssueCount);
}

it('agrees with the board headers after every edit, and with the server once synced', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }),
    async (steps) => {
      const view = await renderFigures();
      try {
        for (const step of steps) {
          await act(() => applyStep(view, step));
          expectHeadersToMatch(view.result.current);
        }
        await act(async () => {
          await view.phone.setOnline(true);
          await view.clock.advance(1000);
        });

        const { sprintScreen, releaseHeader } = view.result.current;
        const { report, pointsByStatus, issueCounts } = sprintScreen;
        const { doneCount, totalCount, donePoints, totalPoints } = releaseHeader;
        expect(await view.api.analytics.fetchSprint(sprint.id)).toMatchObject({
          report,
          pointsByStatus,
          issueCounts,
        });
        expect(await view.api.analytics.fetchRelease(release.id)).toMatchObject({
          doneCount,
          totalCount,
          donePoints,
          totalPoints,
        });
      } finally {
        await view.unmount();
        view.phone.sync.stop();
      }
    }
  );

  await fc.assert(property, { seed: 1, numRuns: 10 });
});
