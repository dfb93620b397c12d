import {
  act,
  configure,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { BackHandler, Linking } from 'react-native';
import { App } from '../App';
import { buildApiResponses } from './support/api-responses';
import { createApp, launchSignedInApp, mockApi } from './support/app';

jest.useFakeTimers();
configure({ asyncUtilTimeout: 5000 });

const pressControl = async (name, role = 'button') =>
  fireEventAsync.press((await screen.findAllByRole(role, { name }))[0]);
const expectText = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

async function renderApp(role) {
  const responses = buildApiResponses(role);
  mockApi(({ path }) => responses[path] ?? { items: [] });
  await renderAsync(<App {...await launchSignedInApp(role, role)} />);
}

test('Welcome renders while signed out', async () => {
  await renderAsync(<App {...createApp()} />);
  await expectText('E-mail me a code');
});

describe('for a senior', () => {
  beforeEach(() => renderApp('senior'));

  test.each([
    ['Home', '2,000 of 4,000 today'],
    ['Goals', '4,000 steps a day'],
    ['Tests', 'Due in 28 days'],
    ['Games', 'Find the cards that match.'],
    ['More', 'Who can see what'],
  ])('the %s tab renders', async (tab, expectedText) => {
    await pressControl(tab, 'tab');
    await expectText(expectedText);
  });

  test('a report can be read aloud', async () => {
    await pressControl(/1 new report/);
    await pressControl('Read aloud');
    expect(Speech.speak).toHaveBeenCalledWith('A steady month.', expect.anything());
  });

  test('the date picker sets the local date', async () => {
    await pressControl('Goals', 'tab');
    await pressControl('Add a goal');
    await pressControl(/^End date/);
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2099, 4, 17, 0, 30));
    await expectText('17 May 2099');
  });

  test('the open date picker keeps its handlers when the form renders again', async () => {
    await pressControl('Goals', 'tab');
    await pressControl('Add a goal');
    await pressControl(/^End date/);
    const { onValueChange, onDismiss } = screen.UNSAFE_getByType('DateTimePicker').props;
    await pressControl(/Sleep/, 'radio');
    expect(screen.UNSAFE_getByType('DateTimePicker').props).toMatchObject({ onValueChange, onDismiss });
  });

  test('the hardware Back button asks before leaving a test', async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp('senior');
    await pressControl('Tests', 'tab');
    await pressControl('Take the test');
    await pressControl('Start');
    const [, handleBackPress] = addListenerSpy.mock.calls.at(-1);
    await act(async () => handleBackPress());
    await expectText('Leave the test?');
  });
});

describe('for a formal caregiver', () => {
  beforeEach(async () => {
    await renderApp('formal');
    await pressControl(/2,000 steps a day, usually 6,000/);
  });

  test('Call dials the number without its trunk prefix', async () => {
    const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await pressControl(/^Call/);
    await expectText(/67% below the usual/);
    expect(openUrlSpy).toHaveBeenCalledWith('tel:+442079460000');
  });

  test('the report editor renders the prepared draft', async () => {
    await pressControl('Write report');
    await expectText('A daily walk');
  });

  test('the summary reaches the WebView through a call, not through its unescaped initial props', async () => {
    await pressControl('Write report');
    await expectText('A daily walk');
    const { props } = screen.UNSAFE_getByType('RichTextEditor');
    expect(await props.loadHtml()).toContain('Dear ');
    expect(JSON.stringify(props)).not.toContain('Dear ');
  });
});

describe('for an informal caregiver', () => {
  beforeEach(() => renderApp('informal'));

  test.each([
    ['Home', '9 of 10 · Normal'],
    ['Match', 'Distance in km'],
  ])('the %s tab renders', async (tab, expectedText) => {
    await pressControl(tab, 'tab');
    await expectText(expectedText);
  });

  test('a post renders', async () => {
    await pressControl('Community', 'tab');
    await pressControl(/Rest matters/);
    await expectText('Report post');
  });
});
