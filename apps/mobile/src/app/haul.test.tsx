import { fireEvent, screen } from '@testing-library/react-native';
import {
  createListWithItem,
  findText,
  launchApp,
  pressControl,
} from './test-support/app-driver.tsx';

it('gives Storage the part of a haul that no line lacks', async () => {
  await launchApp();
  await createListWithItem('Piston', 72);
  await pressControl('button', 'Back');
  await pressControl('button', 'Log a haul');
  const field = await screen.findByLabelText('What you brought');
  await fireEvent.changeText(field, '3 stacks + 12 pistons');
  await pressControl('button', 'Save 1 item');
  await pressControl('button', 'Storage');
  expect(await findText('132')).toBeOnTheScreen();
});
