import {screen} from '@testing-library/react-native';
import {createSite} from './records';
import {openRegisterPath} from './registerScreens';
import {pressControl} from './renderApp';

export const PRO_STATUS = {isPro: true, expiresAt: '2027-02-01T00:00:00Z'};
export const EXPIRED_STATUS = {isPro: false, expiresAt: '2026-12-01T00:00:00Z'};

/** Seeds one client with `propertyCount` properties, the first of which has a tank. */
export async function seedProperties(services, propertyCount) {
  const site = await createSite(services);
  for (let number = 2; number <= propertyCount; number++) {
    await services.registers.createRecord('property', {
      clientId: site.clientId,
      name: `Building ${number}`,
    });
  }
  return site;
}

export async function pressAddProperty() {
  await openRegisterPath('Clients', 'Aoba Management');
  await pressControl('Add property');
}

export function findPropertyPaywall() {
  return screen.findByText('You have reached the free limit of 3 properties');
}

/** Resolves the Settings row once it shows `planLabel`. */
export async function findPlanRow(planLabel) {
  await pressControl('Settings', 'tab');
  return screen.findByRole('button', {name: `Subscription, ${planLabel}`});
}
