import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { scrollTo } from 'react-native-reanimated';

import {
  BOARD,
  getItemPoint,
  getSlotPoint,
  LANE_HEIGHT,
  mockBoardLayout,
} from '../../test/boardLayout';
import { startPan } from '../../test/gestures';
import { renderScrumBoard } from '../../test/renderScrumBoard';

const mockOnRender = jest.fn();

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: jest.fn(),
  scrollTo: jest.fn(),
}));

/** Wraps a component in a Profiler that reports each commit inside it to `mockOnRender`. */
function mockWithProfiler(Component, getId) {
  const { createElement, Profiler } = require('react');
  return function Profiled(props) {
    return createElement(
      Profiler,
      { id: getId(props), onRender: mockOnRender },
      createElement(Component, props)
    );
  };
}

jest.mock('../components/Board/DragBoard', () => ({
  DragBoard: mockWithProfiler(
    jest.requireActual('../components/Board/DragBoard').DragBoard,
    () => 'board'
  ),
}));
jest.mock('../components/ScrumBoard/LaneCells', () => ({
  LaneCells: mockWithProfiler(
    jest.requireActual('../components/ScrumBoard/LaneCells').LaneCells,
    ({ lane }) => lane.story?.title ?? lane.id
  ),
}));

const STORIES = [
  { title: 'A', points: 5, tasks: ['A1', 'A2', 'A3'] },
  { title: 'B', points: 3, tasks: ['B1'] },
];

const listRenderedIds = () => [...new Set(mockOnRender.mock.calls.map(([id]) => id))].sort();
const queryPreview = () => screen.queryByTestId('drag-preview', { includeHiddenElements: true });
const getCell = (story, column) => within(screen.getByTestId(`zone-${column}:${story.id}`));
const liftAt = (point) => startPan(screen.getByTestId('lane-list'), point);
const waitForDrop = () => waitFor(() => expect(queryPreview()).toBeNull());

async function dragItem(item, destination) {
  const pan = await liftAt(getItemPoint(item));
  await pan.moveTo(destination);
  await pan.release();
  await waitForDrop();
}

beforeEach(() => {
  scrollTo.mockClear();
  mockBoardLayout();
});

describe('dragging a task', () => {
  it('changes its column, which survives a restart', async () => {
    const { items, restart } = await renderScrumBoard(STORIES);
    await dragItem(items.A2, getSlotPoint(items.A, 'in_progress'));
    await restart();
    await screen.findByText('A2');
    expect(getCell(items.A, 'in_progress').getByText('A2')).toBeOnTheScreen();
  });

  it('changes only its rank within a cell', async () => {
    const { items, listPatches, listTitles } = await renderScrumBoard(STORIES);
    await dragItem(items.A1, getSlotPoint(items.A, 'todo', 1));
    await waitFor(() => expect(listTitles()).toEqual(['A', 'A2', 'A1', 'A3', 'B', 'B1']));
    expect(Object.keys(listPatches()[0].body).sort()).toEqual(['rank', 'updatedAt']);
  });

  it('changes its story and its status in one PATCH', async () => {
    const { items, listPatches } = await renderScrumBoard(STORIES);
    await dragItem(items.A1, getSlotPoint(items.B, 'done'));
    await waitFor(() =>
      expect(listPatches()).toMatchObject([{ body: { parentId: items.B.id, status: 'done' } }])
    );
  });

  it('plays one haptic at the lift and one at the drop', async () => {
    const { items, device } = await renderScrumBoard(STORIES);
    await dragItem(items.A1, getSlotPoint(items.A, 'done'));
    expect(device.haptics.lift).toHaveBeenCalledTimes(1);
    expect(device.haptics.drop).toHaveBeenCalledTimes(1);
  });

  it('writes nothing when it is dropped outside the lanes', async () => {
    const { items, listPatches } = await renderScrumBoard(STORIES);
    await dragItem(items.A1, { x: 300, y: 3 * LANE_HEIGHT });
    expect(listPatches()).toEqual([]);
  });

  it('writes nothing when it returns to its own slot', async () => {
    const { items, listPatches } = await renderScrumBoard(STORIES);
    const { x, y } = getItemPoint(items.A2);
    await dragItem(items.A2, { x: x + 20, y });
    expect(listPatches()).toEqual([]);
  });

  it('writes nothing when the system cancels the gesture', async () => {
    const { items, listPatches } = await renderScrumBoard(STORIES);
    const pan = await liftAt(getItemPoint(items.A1));
    await pan.moveTo(getSlotPoint(items.A, 'done'));
    await pan.cancel();
    await waitForDrop();
    expect(listPatches()).toEqual([]);
  });

  it('returns it to its column when the server refuses the move', async () => {
    const { items, fakeApi, listPatches } = await renderScrumBoard(STORIES);
    fakeApi.failNext('PATCH /items/{id}', { status: 500 });
    await dragItem(items.A1, getSlotPoint(items.A, 'done'));
    await waitFor(() => expect(listPatches()).toHaveLength(1));
    expect(await getCell(items.A, 'todo').findByText('A1')).toBeOnTheScreen();
  });

  it('scrolls the list near its bottom edge', async () => {
    const { items } = await renderScrumBoard(STORIES);
    const pan = await liftAt(getItemPoint(items.A1));
    await pan.moveTo({ x: 60, y: BOARD.height - 5 });
    await waitFor(() => expect(scrollTo.mock.lastCall[2]).toBeGreaterThan(0));
  });

  it('uses the live scroll offset while measurements lag behind it', async () => {
    const { items, fakeApi } = await renderScrumBoard(STORIES);
    const pan = await liftAt(getItemPoint(items.A1));
    await fireEvent.scroll(screen.getByTestId('lane-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: LANE_HEIGHT },
        contentSize: { width: BOARD.width, height: 2 * BOARD.height },
        layoutMeasurement: BOARD,
      },
    });
    await pan.moveTo(getSlotPoint(items.A, 'done', 1));
    await pan.release();
    await waitFor(() => expect(fakeApi.getItem(items.A1.id).parentId).toBe(items.B.id));
  });
});

describe('dragging a story by its header', () => {
  it('updates the points in the banner', async () => {
    const { items } = await renderScrumBoard(STORIES);
    await dragItem(items.A, { x: 300, y: 30 });
    expect(screen.getByLabelText(/^5 of 8 points/)).toBeOnTheScreen();
  });

  it('writes nothing after a long press without movement', async () => {
    const { items, listPatches } = await renderScrumBoard(STORIES);
    await dragItem(items.A, getItemPoint(items.A));
    expect(listPatches()).toEqual([]);
  });
});

it('sets an issue that is dropped on Done to fixed', async () => {
  const { items, fakeApi } = await renderScrumBoard([{ type: 'issue', title: 'I' }]);
  await dragItem(items.I, { x: 300, y: 30 });
  await waitFor(() => expect(fakeApi.getItem(items.I.id).status).toBe('fixed'));
});

describe("a teammate's change during a drag", () => {
  async function liftAndChange(change) {
    const board = await renderScrumBoard(STORIES);
    const { fakeApi, workspace, items } = board;
    const teammate = fakeApi.connectAs(fakeApi.addMember(workspace.id, { role: 'admin' }));
    const pan = await liftAt(getItemPoint(items.A1));
    await pan.moveTo(getSlotPoint(items.A, 'in_progress'));
    await act(() => change(teammate, items.A1.id));
    await screen.findByLabelText('To Do, 3 cards');
    return { ...board, pan };
  }
  const finishTask = (teammate, id) => teammate.updateItem(id, { status: 'done' });

  it('leaves the lanes as they were at the lift', async () => {
    const { items } = await liftAndChange(finishTask);
    expect(getCell(items.A, 'todo').getByText('A1')).toBeOnTheScreen();
  });

  it('wins over the drop when both change the status', async () => {
    const { items, pan } = await liftAndChange(finishTask);
    await pan.release();
    expect(await getCell(items.A, 'done').findByText('Updated by Sam Lee')).toBeOnTheScreen();
  });

  it('cancels the drop when it deletes the card', async () => {
    const { pan, listPatches } = await liftAndChange((teammate, id) => teammate.items.delete(id));
    await pan.release();
    await waitForDrop();
    expect(listPatches()).toEqual([]);
  });
});

describe('a sprint of 100 stories and 500 tasks', () => {
  const stories = Array.from({ length: 100 }, (_, index) => ({
    title: `S${index}`,
    tasks: [1, 2, 3, 4, 5].map((number) => `S${index}T${number}`),
  }));

  it('mounts only the first lanes', async () => {
    await renderScrumBoard(stories);
    expect(screen.getAllByText(/^S\d+$/).length).toBeLessThanOrEqual(12);
  });

  it('does not render for each frame of a drag', async () => {
    const { items } = await renderScrumBoard(stories);
    const pan = await liftAt(getItemPoint(items.S0T1));
    mockOnRender.mockClear();
    for (let y = 100; y < 900; y += 40) await pan.moveTo({ x: y % BOARD.width, y });
    // The list and the banner's query can each commit once more after they mount.
    expect(mockOnRender.mock.calls.length).toBeLessThanOrEqual(2);
  });

  it('renders only the two lanes that a drop touches', async () => {
    const { items, fakeApi } = await renderScrumBoard(stories);
    mockOnRender.mockClear();
    await dragItem(items.S0T1, getSlotPoint(items.S2, 'done'));
    await waitFor(() => expect(fakeApi.getItem(items.S0T1.id).status).toBe('done'));
    expect(listRenderedIds()).toEqual(['S0', 'S2', 'board']);
  });
});
