import { advanceTimersUntil, blockApi, fillField, pressButton, selectRadio } from './actions';
import { playWordRecall } from './games';

/** Returns a step that presses the named buttons in order. */
function pressButtons(...names) {
  return async (page) => {
    for (const name of names) await pressButton(page, name);
  };
}

const pressRadio = (name) => (page) => selectRadio(page, name);

async function enterCode(page, { inviteCode }) {
  await fillField(page, 'The caregiver’s code', inviteCode);
  await pressButton(page, 'Continue');
}

async function reloadOffline(page) {
  await blockApi(page);
  await page.reload();
}

/**
 * Every screen, by the user who opens it: `[name, path, text that shows it is ready, step to run first]`.
 * `{name}` in a path is an id from the demo data.
 */
export const SCREENS = {
  signedOut: [
    ['welcome', 'welcome', 'Forgotten your password?'],
    ['sign-in-errors', 'welcome', 'Enter your password.', pressButtons('Sign in')],
    ['register', 'welcome', 'Who are you?', pressRadio('Create account')],
    ['code-sign-in', 'welcome/code', 'Send the code'],
    ['about', 'about', 'What is stored'],
  ],
  seniorWithoutProfile: [['profile-setup', '', 'How is your memory?']],
  newSenior: [
    ['home', 'home', 'Add a caregiver'],
    ['goals', 'goals', 'No goals yet'],
    ['wearable', 'wearable', 'Connect your watch'],
    ['reports', 'reports', 'No reports yet'],
    ['sharing', 'sharing', 'You share with nobody.'],
    ['add-caregiver', 'sharing/add', 'What may they see?', enterCode],
    ['confirm-email', 'settings/confirm-email', 'The 6 digits'],
    ['pending', 'pending', 'Everything has been sent'],
    ['game-result', 'games/recall', '100 points', playWordRecall],
    ['test-result', 'tests/fluency', 'Your result', pressButtons('Start', 'I don’t know any more')],
  ],
  senior: [
    ['home', 'home', 'Synced'],
    ['goals', 'goals', 'Edit'],
    ['goal-editor', 'goals/edit', 'Name of the goal', pressRadio('Something else')],
    ['wearable', 'wearable', 'Yesterday'],
    ['tests', 'tests', 'Last time'],
    ['orientation', 'tests/orientation', 'Wednesday', pressButtons('Start')],
    ['recall', 'tests/recall', 'Remember this word', pressButtons('Start')],
    ['fluency', 'tests/fluency', 'seconds left', pressButtons('Start')],
    ['games', 'games', 'Last score'],
    ['pairs', 'games/pairs', 'Find the pairs', pressButtons('Start')],
    [
      'sequence',
      'games/sequence',
      'Undo',
      (page) => pressButton(page, 'Start').then(() => advanceTimersUntil(page, 'Undo')),
    ],
    ['word-recall', 'games/recall', '0 ticked', pressButtons('Start', 'I’m ready')],
    ['reports', 'reports', 'From Nora Quinn'],
    ['report', 'reports/{reportId}', 'Your figures'],
    ['sharing', 'sharing', 'sees only'],
    ['more', 'more', 'Who can see what'],
    ['settings', 'settings', 'A notice for each new report'],
    ['delete-account', 'settings', 'Delete for good', pressButtons('Delete account')],
    ['profile', 'settings/profile', 'Year of birth'],
    ['change-email', 'settings/email', 'Current password'],
    ['change-password', 'settings/password', 'New password'],
    ['home-offline', 'home', "You're offline", reloadOffline],
  ],
  newFormal: [
    ['home', 'seniors', 'Your code'],
    ['updates', 'updates', 'Nothing has happened yet'],
    ['invite', 'invite', 'Or invite them'],
    ['not-shared', 'seniors/{seniorId}', 'This is not shared with you.'],
    ['home-offline', 'seniors', "You're offline", reloadOffline],
  ],
  formal: [
    ['home', 'seniors', 'Low steps'],
    ['detail', 'seniors/{seniorId}', 'Since the last report'],
    ['detail-year', 'seniors/{longNameSeniorId}', 'of 365 days', pressRadio('Year')],
    ['detail-paused', 'seniors/{pausedSeniorId}', 'Dots: no reading'],
    ['handling', 'seniors/{handledSeniorId}', 'How was it handled?', pressButtons('Add details')],
    ['pause', 'seniors/{seniorId}', 'In hospital', pressButtons('Pause tracking')],
    ['session', 'seniors/{seniorId}/tests/{sessionId}', 'Which word was a fruit?'],
    ['propose-goal', 'seniors/{seniorId}/propose-goal', 'Their own mean'],
    ['timeline', 'seniors/{seniorId}/timeline', 'New readings'],
    ['updates', 'updates', 'New readings'],
    ['reports-due', 'reports', 'Report due since'],
    ['reports-sent', 'reports', 'Sent on', pressRadio('Sent')],
    ['editor', 'seniors/{seniorId}/report', 'Game rounds'],
    ['catalogue', 'seniors/{seniorId}/report', 'Brisk movement', pressButtons('Add from the catalogue')],
    ['preview', 'seniors/{longNameSeniorId}/report', 'This is what', pressButtons('Preview')],
    ['report', 'reports/{reportId}', 'Withdraw'],
  ],
  moderator: [
    ['more', 'more', 'Reported and hidden posts'],
    ['moderation', 'moderation', 'Nothing to decide'],
    ['community', 'community', 'Looking after yourself'],
    ['tutorial', 'community/posts/{tutorialId}', 'Hide post'],
  ],
  informal: [
    ['home', 'home', 'Last played'],
    ['community', 'community', 'The photo album', pressRadio('Experiences')],
    ['post', 'community/posts/{experienceId}', 'I will try this'],
    ['post-editor', 'community/write/experience', 'Photos and videos'],
    ['match', 'match', 'Distance in km'],
    ['match-results', 'match', 'km away', pressButtons('Search')],
    [
      'match-empty',
      'match',
      'Nobody found',
      (page) => fillField(page, 'Distance in km', '1').then(() => pressButton(page, 'Search')),
    ],
    ['listings', 'match/mine', 'No listings yet'],
    ['listing-editor', 'match/new', 'I offer help'],
    ['chats', 'chats', 'Rosa Bell'],
    ['chat', 'chats/{threadId}', 'Send me the list'],
    ['community-offline', 'community', "You're offline", reloadOffline],
  ],
};
