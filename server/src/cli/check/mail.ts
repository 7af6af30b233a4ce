import { createMailer, transportTo } from '../../platform/mail';
import type { Settings } from '../../platform/settings';
import { Fault, failWith } from './fault';

const explainFailure = failWith(
  'Check the host and port in SMTP_URL. Some hosting firms block the mail ports until you ask.',
  [
    [
      /EAUTH|\b530\b/,
      'Check the user and password in SMTP_URL. Percent-encode their symbols, as in %40 for @.',
    ],
    [/certificate/, "Use the host name on the mail server's certificate, which must be a trusted one."],
    [/SSL|TLS|Greeting/, 'Use smtps:// for port 465, and smtp:// with ?requireTLS=true for port 587.'],
    [/address-rejected/, 'Give an address that exists.'],
    [/EENVELOPE|EMESSAGE/, 'Set MAIL_FROM to an address that this mail account may send from.'],
  ],
);

export async function checkMail(settings: Settings, to?: string): Promise<string> {
  const mailer = createMailer(settings);
  if (!settings.SMTP_URL || !mailer) {
    throw new Fault(
      'SMTP_URL is not set, so no sign-in code or alert is mailed.',
      'Set it to a mail account, as in smtps://user:password@mail.example.com',
    );
  }
  if (!to) {
    await transportTo(settings.SMTP_URL).verify().catch(explainFailure);
    return 'connected; add your e-mail address to this command to get a test mail';
  }
  const paragraphs = [
    'Your server can send mail. Sign-in codes and alerts will come from this sender.',
    'If this landed in spam, set up SPF and DKIM with your mail provider before you invite anyone.',
  ];
  await mailer.send({ to, subject: 'A test from Fitness Accountability', paragraphs }).catch(explainFailure);
  return `the mail server took a test mail for ${to}; see that it arrives`;
}
