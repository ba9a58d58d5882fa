import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../support/app/createTestPhone';
import { pressControl, renderApp, typeText } from '../support/app/renderApp';

test('Forgot password says that no link was sent once the limit is reached', async () => {
  const phone = createTestPhone();
  phone.interceptRequests(/forgot/, async () => Response.json({ code: 'rate_limited' }, { status: 429 }));
  await renderApp(phone);
  await typeText('E-mail', 'active@example.com');
  await pressControl('Forgot password?');
  await pressControl('Send link');
  expect(screen.getByText(/^No new link was sent/)).toBeOnTheScreen();
  expect(screen.queryByText(/a link is on its way/)).toBeNull();
});
