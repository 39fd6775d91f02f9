import { fireEvent, render, screen } from '@testing-library/react-native';
import { findGuide, type Guide } from '@village-planner/catalog/guides';
import { initializeI18n } from '../../i18n/index.ts';
import { StepPager } from './StepPager.tsx';

const PAGE_WIDTH = 390;

function layOutPager(width: number) {
  return fireEvent(screen.getByLabelText('4 steps'), 'layout', {
    nativeEvent: { layout: { width } },
  });
}

function layOutPages() {
  return fireEvent(screen.getByLabelText('4 steps'), 'contentSizeChange');
}

async function renderPagerAtSecondStep() {
  const onChangeStep = jest.fn();
  await render(
    <StepPager guide={findGuide('press') as Guide} stepIndex={1} onChangeStep={onChangeStep} />,
  );
  await layOutPager(PAGE_WIDTH);
  await layOutPages();
  return { onChangeStep };
}

function scrollPager(x: number, width = PAGE_WIDTH) {
  return fireEvent.scroll(screen.getByLabelText('4 steps'), {
    nativeEvent: { contentOffset: { x }, layoutMeasurement: { width } },
  });
}

describe('StepPager', () => {
  beforeAll(() => initializeI18n());

  it('exposes only the current picture to screen readers', async () => {
    await renderPagerAtSecondStep();
    expect(screen.getByRole('img')).toHaveAccessibleName('Picture for step 2');
  });

  it('changes the step when a swipe passes the middle of the page', async () => {
    const { onChangeStep } = await renderPagerAtSecondStep();
    await scrollPager(1.6 * PAGE_WIDTH);
    expect(onChangeStep.mock.calls).toEqual([[2]]);
  });

  it('keeps the step when a rotation of the device shifts the scroll offset', async () => {
    const { onChangeStep } = await renderPagerAtSecondStep();
    await scrollPager(0, 2 * PAGE_WIDTH);
    expect(onChangeStep).not.toHaveBeenCalled();
  });

  it('keeps the step when resized pages report the scroll offset of the old width', async () => {
    const { onChangeStep } = await renderPagerAtSecondStep();
    await layOutPager(3 * PAGE_WIDTH);
    await scrollPager(PAGE_WIDTH, 3 * PAGE_WIDTH);
    expect(onChangeStep).not.toHaveBeenCalled();
  });

  it('follows a swipe after a resize', async () => {
    const { onChangeStep } = await renderPagerAtSecondStep();
    await layOutPager(3 * PAGE_WIDTH);
    await layOutPages();
    await scrollPager(6 * PAGE_WIDTH, 3 * PAGE_WIDTH);
    expect(onChangeStep.mock.calls).toEqual([[2]]);
  });
});
