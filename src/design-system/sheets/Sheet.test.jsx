import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { pressButton, renderWithProviders } from '../../../dev/testing';
import { Button, Sheet, useSheet } from '..';

function PartMenu() {
  const sheet = useSheet();
  return (
    <>
      <Button label="Open menu" onPress={sheet.open} />
      <Sheet sheet={sheet} title="Part" />
    </>
  );
}

/** Opens the sheet, and returns a function that presses Android's back button. */
async function openSheetOnAndroid() {
  await renderWithProviders(<PartMenu />);
  await screen.findByText('Open menu');
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Open menu');
  const [, handleBackPress] = addListener.mock.calls.at(-1);
  return () => act(handleBackPress);
}

afterEach(() => jest.restoreAllMocks());

it('hides the screen behind it from TalkBack', async () => {
  await openSheetOnAndroid();

  expect(screen.queryByRole('button', { name: 'Open menu' })).toBeNull();
});

it("closes on Android's back button, and leaves its screen open", async () => {
  const pressBack = await openSheetOnAndroid();

  await pressBack();

  expect(screen.queryByText('Part', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByRole('button', { name: 'Open menu' })).toBeVisible();
});
