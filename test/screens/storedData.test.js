import { readdirSync, readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../support/app/createTestPhone';
import { getControl, pressControl, renderApp } from '../support/app/renderApp';

test.each(readdirSync('test/storedData'))(
  'the device storage of %s opens whole without a network',
  async (version) => {
    const { keyValueEntries, files, secureItems, calendarEvents } = JSON.parse(
      readFileSync(`test/storedData/${version}/device.json`),
    );
    const phone = createTestPhone();
    phone.state.setState({ isAirplaneMode: true, secureItems, calendarEvents });
    for (const entry of Object.entries(keyValueEntries)) phone.device.keyValueStore.entries.set(...entry);
    for (const entry of Object.entries(files)) phone.device.files.contentsByPath.set(...entry);
    await renderApp(phone);

    expect(getControl('Messages, 1 unread', 'tab')).toBeOnTheScreen();
    await pressControl(/^Café Hygiene,/);
    await pressControl('Add to calendar');
    expect(phone.state.getState().calendarEvents).toEqual(calendarEvents);
    await pressControl('Back');
    await pressControl(/^How was First Aid/);
    expect(screen.getByDisplayValue('Stored draft')).toBeOnTheScreen();
    await pressControl('Back');

    await pressControl('Profile', 'tab');
    expect(getControl('Dark', 'radio')).toBeChecked();
    await pressControl('Certificates');
    expect(screen.getByText('Available offline')).toBeOnTheScreen();
    await pressControl('Back');
    await pressControl('Wishlist');
    expect(screen.getAllByRole('button', { name: /^Remove (First Aid|Café Hygiene)/ })).toHaveLength(2);
  },
);
