export { BarChart } from './BarChart';
export { ColumnChart } from './ColumnChart';
