import { setTimeout as sleep } from 'node:timers/promises';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { Services } from '../../data/services.ts';
import { createNodeSqlConnection } from '../../data/store/test-support/node-sql-connection.ts';
import { createApp } from '../create-app.tsx';

const VIEWPORT_LAYOUT = { x: 0, y: 0, width: 390, height: 600 };
const ROW_LAYOUT = { ...VIEWPORT_LAYOUT, height: 100 };
/** A lazily loaded screen is transpiled when it first opens. */
const FIND_TIMEOUT_MS = 120_000;

const DEFERRED_WORK_MS = 2_000;

const measuredViews = new WeakSet();

// A shared query outlives its screen, and Jest fails a file that imports a module after its end.
afterAll(() => sleep(DEFERRED_WORK_MS));

/** Jest has no layout pass, and a list or pager stays hidden until it knows its sizes. */
async function measureScrollViews() {
  const isUnmeasured = (view) => view.props.onLayout && !measuredViews.has(view);
  const scrollViews = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  const views = scrollViews.flatMap((view) => view.queryAll(isUnmeasured, { includeSelf: true }));
  if (views.length === 0) return;
  await act(() => {
    for (const view of views) {
      measuredViews.add(view);
      const layout = scrollViews.includes(view) ? VIEWPORT_LAYOUT : ROW_LAYOUT;
      view.props.onLayout({ nativeEvent: { layout } });
    }
  });
  // A list that has learned its size mounts rows, which need theirs.
  await measureScrollViews();
}

function findElements(description: string, queryElements) {
  return waitFor(
    async () => {
      await measureScrollViews();
      const elements = queryElements();
      if (elements.length > 0) return elements;
      const visibleTexts = screen.queryAllByText(/./).map((text) => text.children.join(''));
      throw new Error(`Found no ${description}. Visible texts: ${visibleTexts.join(' | ')}`);
    },
    { timeout: FIND_TIMEOUT_MS },
  );
}

export async function findText(text: string | RegExp) {
  return (await findElements(`text ${text}`, () => screen.queryAllByText(text)))[0];
}

/** Returns the last match, which is in the topmost sheet. */
export async function findControl(role: string, name: string | RegExp) {
  return (await findElements(`${role} ${name}`, () => screen.queryAllByRole(role, { name }))).at(
    -1,
  );
}

export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(await findControl(role, name));
}

export async function pressText(text: string | RegExp) {
  await fireEvent.press(await findText(text));
}

export async function enterText(label: string, text: string) {
  const [input] = await findElements(`input ${label}`, () => screen.queryAllByLabelText(label));
  await fireEvent.changeText(input, text);
}

/** The real services on node:sqlite. By default there is no server address. */
export function createTestServices(overrides: Partial<Services> = {}) {
  const connection = createNodeSqlConnection();
  return {
    openSqlConnection: async () => connection,
    monitor: { recordEvent: jest.fn() },
    sharing: null,
    ...overrides,
  };
}

export async function launchApp(overrides: Partial<Services> = {}) {
  const services = createTestServices(overrides);
  const App = createApp(services);
  await render(<App />);
  return services;
}

export async function restartApp(services: Services) {
  await screen.unmount();
  await launchApp(services);
}

/** From World List, creates the world "Survival" and stays on its World Home. */
export async function createWorld() {
  await pressControl('button', 'New world');
  await enterText('Name', 'Survival');
  await pressControl('checkbox', /^Create/);
  await pressControl('button', 'Save');
  await findControl('button', 'New list');
}

/** Creates a world and the list "Town hall" with one line, and stays on List Detail. */
export async function createListWithItem(itemName: string, quantity: number) {
  await createWorld();
  await pressControl('button', 'New list');
  await enterText('Name', 'Town hall');
  await pressControl('button', 'Create list');
  await findControl('heading', 'Town hall');
  await pressControl('button', 'Quick Request');
  await enterText('Search items', itemName);
  await pressText(itemName);
  await enterText(`Quantity of ${itemName}`, String(quantity));
  await pressControl('button', 'Add 1 item');
  await findText(`0/${quantity}`);
}
