import { fillField, pressControls } from './render-app';

/** From Today, starts a $70, 90-minute job on the sedan of a new customer, Rae. Ends on the Job screen. */
export async function startWalkUp() {
  await pressControls('New job', 'New customer');
  await fillField('Name', 'Rae');
  await pressControls('Sedan', 'Save', 'Wash & wax', 'Start job');
}
