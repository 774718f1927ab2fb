import { buildOwnerLeavingMail } from '@/functions/src/account/accountMail';
import { composeMail } from '@/functions/src/shared/mailTemplate';

test('names and titles stay text in mail', () => {
  const content = buildOwnerLeavingMail('<b>Sam</b>\nBcc: x', ['<img src=x>'], 0, {
    webUrl: 'https://offshoot.example',
  });
  const { subject, html } = composeMail('ana@example.com', content);
  expect(subject).not.toContain('\n');
  expect(html).not.toMatch(/<b>|<img/);
});
