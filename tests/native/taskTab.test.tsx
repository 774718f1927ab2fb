import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TaskTab } from '@/src/components/topic/task/TaskTab';
import { createTestDocument } from '@/tests/support/branchData';

import { renderInEditor } from './support/renderInEditor';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@/src/lib/account/useProfile', () => ({ useProfile: () => ({ displayName: 'Sam Reyes' }) }));
jest.mock('@/src/lib/sharing/useMembers', () => ({
  useMembers: () => [
    { userId: 'ana', displayName: 'Ana Lee', role: 'editor' },
    { userId: 'vic', displayName: 'Vic Marsh', role: 'viewer' },
  ],
}));

function renderTaskTab(task, role = 'owner') {
  const document = createTestDocument(['Root', '  A'], { A: { task } });
  return { ...renderInEditor(<TaskTab topicId="A" />, document, role), getTask: () => document.getTask('A') };
}

function selectOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

/** What the app gave to the inline calendar of iOS or to the dialog of Android. */
function getPickerProps() {
  return Platform.OS === 'ios'
    ? screen.getByLabelText('Due date').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 58) }));
afterEach(() => jest.useRealTimers());

test('opening the tab writes nothing', () => {
  expect(renderTaskTab(undefined).submittedPatches).toEqual([]);
});

test('a new task is assigned to the current user', () => {
  renderTaskTab(undefined);
  fireEvent.press(screen.getByRole('button', { name: 'Add task' }));
  expect(screen.getByRole('radio', { name: 'Sam Reyes (you)' })).toBeChecked();
});

test.each([
  ['Today', { dueDate: '2027-01-08' }],
  ['Tomorrow', { dueDate: '2027-01-09' }],
  ['None', { dueDate: null }],
  ['Low', { priority: 3 }],
  ['Ana Lee', { assigneeId: 'ana' }],
  ['Sam Reyes (you)', { assigneeId: null }],
])('pressing %s saves %j', (name, expectedFields) => {
  const { getTask } = renderTaskTab({ dueDate: '2027-01-15', assigneeId: 'sam' });
  selectOption(name);
  expect(getTask()).toMatchObject(expectedFields);
});

test('a viewer cannot be the assignee', () => {
  renderTaskTab({});
  expect(screen.queryByText('Vic Marsh')).toBeNull();
});

test('the native picker opens on the due date in local time', () => {
  renderTaskTab({ dueDate: '2027-01-15' });
  selectOption('Fri 15 Jan');
  expect(getPickerProps().value).toEqual(new Date(2027, 0, 15));
});

test('a past date from the native picker is saved as its local calendar date', () => {
  const { getTask } = renderTaskTab({});
  selectOption('Pick date');
  act(() => getPickerProps().onValueChange({}, new Date(2026, 11, 24, 23, 59)));
  expect(getTask().dueDate).toBe('2026-12-24');
});

test('a task turns overdue at local midnight and not before', () => {
  renderTaskTab({ dueDate: '2027-01-08' });
  act(() => jest.advanceTimersByTime(119_999));
  expect(screen.queryByText('Overdue')).toBeNull();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('a viewer reads the task and gets no controls', () => {
  renderTaskTab({ assigneeId: 'ana' }, 'viewer');
  expect(screen.getByText('Ana Lee')).toBeOnTheScreen();
  expect(screen.queryAllByRole(/button|radio|checkbox/)).toEqual([]);
});
