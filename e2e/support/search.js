import { expect } from './fixtures.js';

export const searchField = (page) => page.getByRole('searchbox', { name: 'Address, city or ZIP' });

export const placeCard = (page) => page.getByRole('region', { name: 'Chosen place' });

/** Types `text` on the Map and presses Search, so it must have one clear match. */
export async function searchFor(page, text) {
  await searchField(page).fill(text);
  await searchField(page).press('Enter');
  await expect(searchField(page)).toHaveValue('');
  await expect(placeCard(page)).toBeVisible();
}
