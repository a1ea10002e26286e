import { buildCompany } from '../builders/company';
import { renderApp } from './app';
import { openChart } from './chart';

export const INITIAL_LABELS = [
  'Director, Amara Okafor, 2 direct reports',
  'Manager, Mei Tanaka, 1 direct report',
  'Accountant, Open',
  'Engineer, Open',
];

export async function openCompanyChart() {
  const app = await renderApp(buildCompany().dataset);
  await openChart();
  return app;
}
