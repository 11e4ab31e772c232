import { expect, test } from './support/fixtures';

test('the sign-in link leads to the app with its code', async ({ page, apiUrl }) => {
  await page.goto(`${apiUrl}/auth/link#7K3M9QXA`);

  await expect(page.getByRole('link', { name: 'Open Carrel' })).toHaveAttribute(
    'href',
    'carrel://sign-in?code=7K3M9QXA',
  );
});

test('the sign-in link shows its code, for typing on another device', async ({ page, apiUrl }) => {
  await page.goto(`${apiUrl}/auth/link#7K3M9QXA`);

  await expect(page.getByText('7K3M9QXA')).toBeVisible();
});

test('a sign-in link with a damaged code points to the email', async ({ page, apiUrl }) => {
  await page.goto(`${apiUrl}/auth/link#7K3M`);

  await expect(page.getByText('Type the code from your email')).toBeVisible();
  await expect(page.getByRole('link')).toBeHidden();
});
