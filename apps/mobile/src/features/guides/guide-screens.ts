// One chunk for both screens: Metro moves code that two chunks share into the start-up bundle.
export { GuideListScreen } from './GuideListScreen.tsx';
export { GuideReaderScreen } from './GuideReaderScreen.tsx';
