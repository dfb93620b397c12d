import { pressButton, toggleCheckbox } from './actions';

/** Plays one perfect round, starting from the game's introduction. */
export async function playWordRecall(page) {
  await pressButton(page, 'Start');
  const words = (await page.getByTestId('stimulus').innerText()).split(', ');
  await pressButton(page, 'I’m ready');
  for (const word of words) await toggleCheckbox(page, word);
  await pressButton(page, 'Check');
}
