export { ExportListSheet } from './ExportListSheet.tsx';
