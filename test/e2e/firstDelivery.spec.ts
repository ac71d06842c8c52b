import {
  createEmailAddress,
  expect,
  getButton,
  getDeliveryCard,
  PASSWORD,
  pickAddress,
  readEmailedCode,
  test,
} from './support';
import { chooseOption, fillFields, pressRow } from './support/interactions';

test('a new owner goes from sign-up to a delivery completed with a photo', async ({
  page,
  openApp,
}) => {
  test.slow();
  const email = createEmailAddress();
  await openApp();

  await test.step('sign up and verify the e-mail address', async () => {
    await getButton(page, 'Create a business account').click();
    await fillFields(page, {
      'E-mail': email,
      Password: PASSWORD,
      'Business name': 'Pizzería Sur',
    });
    await chooseOption(page, 'Business type', 'Restaurant');
    await pressRow(page, 'Create account');
    await fillFields(page, { 'Verification code': await readEmailedCode(email) });
    await pressRow(page, 'Verify e-mail');
  });

  await test.step('add the pickup location', async () => {
    await page.getByRole('button', { name: 'Address:' }).click();
    await pickAddress(page, 'Canelones 2160', 'pickup');
    await fillFields(page, { 'Location name': 'Counter', 'Contact phone': '2400 0000' });
    await pressRow(page, 'Continue');
    await pressRow(page, 'Finish setup');
  });

  await test.step('create a delivery', async () => {
    await pressRow(page, 'Create delivery');
    await page.getByRole('button', { name: /Drop-off/ }).click();
    await pickAddress(page, 'Colonia 1325', 'drop-off');
    await fillFields(page, { 'Customer phone': '099 555 014', 'Customer name': 'Andrés Silva' });
    await pressRow(page, 'Create delivery');
  });

  await test.step('add a rider and send the delivery out', async () => {
    await getButton(page, 'Assign rider, #1001').click();
    await pressRow(page, 'Add rider');
    await fillFields(page, { Name: 'Mateo Ruiz', Phone: '099 555 001' });
    await pressRow(page, 'Save rider');
    await getButton(page, 'Assign rider, #1001').click();
    await pressRow(page, 'Mateo Ruiz');
    await getButton(page, 'Send out, #1001').click();
  });

  await test.step('complete it with a photo', async () => {
    const photo = { name: 'door.png', mimeType: 'image/png', buffer: await page.screenshot() };
    await getButton(page, 'Mark delivered, #1001').click();
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Camera').click();
    await (await fileChooser).setFiles(photo);
    await page.getByText('Photo added').waitFor();
    await getButton(page, 'Confirm delivery').click();
  });

  await page.getByRole('radio', { name: 'Completed' }).click();
  await getDeliveryCard(page, '1001').click();
  await expect(page.getByRole('heading', { name: 'Delivered on time' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Proof of delivery photo' }).first()).toBeVisible();
});
