// One chunk for both screens: Metro moves code that two chunks share into the start-up bundle.
export { GuideListScreen } from '../screens/guide-list/GuideListScreen.tsx';
export { GuideReaderScreen } from '../screens/guide-reader/GuideReaderScreen.tsx';
