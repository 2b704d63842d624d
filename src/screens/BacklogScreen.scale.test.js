import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { buildItem } from '../../test/builders';
import { liftRow } from '../../test/gestures';
import { pressButton } from '../../test/interactions';
import { listRowTitles, renderBacklog, submitTitle } from '../../test/renderBacklog';

const STORY_COUNT = 2000;
const ROW_HEIGHT = 72;
const ROWS_PER_SCREEN = Dimensions.get('window').height / ROW_HEIGHT;
const mockOnRowRender = jest.fn();
const mockOnListCommit = jest.fn();

jest.mock('../components/Backlog/StoryCard', () => {
  const { StoryCard } = jest.requireActual('../components/Backlog/StoryCard');
  return {
    StoryCard(props) {
      mockOnRowRender(props.story.title);
      return StoryCard(props);
    },
  };
});

jest.mock('../components/Backlog/BacklogList', () => {
  const { Profiler } = require('react');
  const { BacklogList } = jest.requireActual('../components/Backlog/BacklogList');
  return {
    BacklogList: (props) => (
      <Profiler id="backlog" onRender={mockOnListCommit}>
        <BacklogList {...props} />
      </Profiler>
    ),
  };
});

const items = Array.from({ length: STORY_COUNT }, (_, index) => buildItem({ title: `S${index}` }));

/** FlatList updates its render window on a 50 ms timer after a render, such as the lift's. */
function waitUntilListIsIdle() {
  let previousCommitCount = null;
  return waitFor(
    () => {
      const expectedCommitCount = previousCommitCount;
      previousCommitCount = mockOnListCommit.mock.calls.length;
      expect(previousCommitCount).toBe(expectedCommitCount);
    },
    { interval: 200 }
  );
}

describe('with 2,000 stories', () => {
  it('mounts only the first screen of rows', async () => {
    await renderBacklog({ items });

    expect(screen.getByText(/2000 stories/)).toBeOnTheScreen();
    expect(listRowTitles().length).toBeLessThanOrEqual(ROWS_PER_SCREEN);
  });

  it('renders only the edited row', async () => {
    const { fakeApi, user } = await renderBacklog({ items });
    mockOnRowRender.mockClear();

    await act(() => fakeApi.connectAs(user).updateItem(items[3].id, { points: 5 }));
    await screen.findByLabelText('Points for S3: 5 points');

    expect(new Set(mockOnRowRender.mock.calls.flat())).toEqual(new Set(['S3']));
  });

  it('commits no React render while a row is dragged past others', async () => {
    const { device } = await renderBacklog({ items });
    const drag = await liftRow(screen.getByText('S0'));
    await waitUntilListIsIdle();
    mockOnListCommit.mockClear();

    for (const rowOffset of [1, 2, 3, 4]) await drag.moveBy(rowOffset);

    expect(device.haptics.select).toHaveBeenCalledTimes(4);
    expect(mockOnListCommit).not.toHaveBeenCalled();
  });

  it('scrolls to an added story without mounting the rows before it', async () => {
    await renderBacklog({ items });
    await pressButton('Add story');

    await submitTitle('Newest');

    const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall;
    expect(y).toBeGreaterThan(STORY_COUNT * ROW_HEIGHT);
    expect(listRowTitles().length).toBeLessThanOrEqual(ROWS_PER_SCREEN);
  });
});
