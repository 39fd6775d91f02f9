export { findCounterpart, findFamily, listSiblingFamilies, type Family } from './families.ts';
